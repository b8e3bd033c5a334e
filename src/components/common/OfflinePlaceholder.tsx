import { useAnnouncement } from '../../hooks/useAnnouncement';
import { StatePlaceholder } from './StatePlaceholder';

const TITLE = "You're offline";

interface OfflinePlaceholderProps {
  message?: string;
  onRetry?: () => void;
}

export function OfflinePlaceholder({
  message = 'Check your connection and try again.',
  onRetry,
}: OfflinePlaceholderProps) {
  useAnnouncement(TITLE);
  return (
    <StatePlaceholder
      action={onRetry && { label: 'Try again', onPress: onRetry }}
      hue="neutral"
      icon="cloud-off-outline"
      message={message}
      title={TITLE}
    />
  );
}
