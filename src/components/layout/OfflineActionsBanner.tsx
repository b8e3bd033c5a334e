import { StyleSheet } from 'react-native';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../styles/tokens';
import { OfflineBanner } from '../common/OfflineBanner';

interface OfflineActionsBannerProps {
  message: string;
}

/** The offline banner of a screen whose actions need the server and cannot be queued. */
export function OfflineActionsBanner({ message }: OfflineActionsBannerProps) {
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline) {
    return null;
  }
  return <OfflineBanner message={message} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.space16, marginTop: spacing.space8 },
});
