import type { Visibility } from '../../api/generated';
import { ModalBottomSheet } from '../common/ModalBottomSheet';
import { ListPicker } from './ListPicker';

interface ListPickerSheetProps {
  isVisible: boolean;
  selectedListIds: string[];
  tagVisibility: Visibility;
  /** Called by "Done", before `onClose`. */
  onConfirm: (listIds: string[]) => void;
  onClose: () => void;
}

/** Lets the user choose and create lists. The caller writes the saves. */
export function ListPickerSheet({
  isVisible,
  selectedListIds,
  tagVisibility,
  onConfirm,
  onClose,
}: ListPickerSheetProps) {
  function confirmSelection(listIds: string[]) {
    onConfirm(listIds);
    onClose();
  }

  return (
    <ModalBottomSheet isVisible={isVisible} onClose={onClose} title="Save to list">
      <ListPicker
        initialListIds={selectedListIds}
        onConfirm={confirmSelection}
        tagVisibility={tagVisibility}
      />
    </ModalBottomSheet>
  );
}
