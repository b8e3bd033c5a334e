import { StyleSheet } from 'react-native';
import { OFFLINE_MESSAGE } from '../../api/failureMessages';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../styles/tokens';
import { StatusBanner } from '../common/StatusBanner';

interface OfflineActionsBannerProps {
  message: string;
}

/** The offline banner of a screen whose actions need the server and cannot be queued. */
export function OfflineActionsBanner({ message }: OfflineActionsBannerProps) {
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline) {
    return null;
  }
  return (
    <StatusBanner
      hue="neutral"
      icon="cloud-off-outline"
      message={message}
      style={styles.banner}
      title={OFFLINE_MESSAGE}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.space16, marginTop: spacing.space8 },
});
