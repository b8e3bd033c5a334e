import type { StyleProp, ViewStyle } from 'react-native';
import { OFFLINE_MESSAGE } from '../../api/failureMessages';
import { StatusBanner } from './StatusBanner';

interface OfflineBannerProps {
  message: string;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner(bannerProps: OfflineBannerProps) {
  return (
    <StatusBanner {...bannerProps} hue="neutral" icon="cloud-off-outline" title={OFFLINE_MESSAGE} />
  );
}
