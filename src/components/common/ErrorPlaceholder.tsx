import { useAnnouncement } from '../../hooks/useAnnouncement';
import { StatePlaceholder } from './StatePlaceholder';

const TITLE = 'Something went wrong';

interface ErrorPlaceholderProps {
  onRetry: () => void;
}

export function ErrorPlaceholder({ onRetry }: ErrorPlaceholderProps) {
  useAnnouncement(TITLE);
  return (
    <StatePlaceholder
      action={{ label: 'Try again', onPress: onRetry }}
      hue="danger"
      icon="alert-circle-outline"
      title={TITLE}
    />
  );
}
