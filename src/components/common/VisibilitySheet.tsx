import type { Visibility } from '../../api/generated';
import { ModalBottomSheet } from './ModalBottomSheet';
import { ThemedText } from './ThemedText';
import { VisibilityOptions } from './VisibilityOptions';

interface VisibilitySheetProps {
  isVisible: boolean;
  value: Visibility;
  onSelect: (visibility: Visibility) => void;
  onClose: () => void;
  title?: string;
  description?: string;
}

export function VisibilitySheet({
  isVisible,
  value,
  onSelect,
  onClose,
  title = 'Visibility',
  description,
}: VisibilitySheetProps) {
  function selectVisibility(visibility: Visibility) {
    onSelect(visibility);
    onClose();
  }

  return (
    <ModalBottomSheet isVisible={isVisible} onClose={onClose} title={title}>
      {description !== undefined && <ThemedText color="fgSecondary">{description}</ThemedText>}
      <VisibilityOptions onSelect={selectVisibility} value={value} />
    </ModalBottomSheet>
  );
}
