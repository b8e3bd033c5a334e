import { useAppDispatch } from '../../store/hooks';
import { removeTag } from '../../sync/tagWrites';
import { ConfirmationDialog } from '../common/ConfirmationDialog';
import { useToast } from '../common/ToastProvider';

interface DeleteTagDialogProps {
  tagId: string;
  isVisible: boolean;
  onClose: () => void;
  /** Called before the deletion, so that a screen can close without rendering a missing tag. */
  onConfirm?: () => void;
}

export function DeleteTagDialog({ tagId, isVisible, onClose, onConfirm }: DeleteTagDialogProps) {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  async function deleteTag() {
    onClose();
    onConfirm?.();
    try {
      await dispatch(removeTag(tagId));
      showToast('Tag deleted');
    } catch {
      showToast("Couldn't delete this tag");
    }
  }

  return (
    <ConfirmationDialog
      confirmLabel="Delete"
      isVisible={isVisible}
      message="It will be removed from every list, along with its photos."
      onCancel={onClose}
      onConfirm={() => void deleteTag()}
      title="Delete this tag?"
    />
  );
}
