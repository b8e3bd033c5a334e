import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../styles/ThemeProvider';
import { useToast } from './ToastProvider';

/** Returns the `refreshControl` of a list. `refreshContent` resolves like a query's `refetch`. */
export function useRefreshControl(
  refreshContent: () => Promise<{ error?: unknown } | void>,
): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const showToast = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh() {
    setIsRefreshing(true);
    const result = await refreshContent();
    setIsRefreshing(false);
    if (result?.error) {
      showToast("Couldn't refresh");
    }
  }

  return (
    <RefreshControl
      colors={[colors.accentFg]}
      onRefresh={() => void runRefresh()}
      progressBackgroundColor={colors.bgElevated}
      refreshing={isRefreshing}
      tintColor={colors.fgTertiary}
    />
  );
}
