import { ConfirmationDialog } from '../common/ConfirmationDialog';

interface DiscardChangesDialogProps {
  isVisible: boolean;
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardChangesDialog({
  isVisible,
  onDiscard,
  onCancel,
}: DiscardChangesDialogProps) {
  return (
    <ConfirmationDialog
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isVisible={isVisible}
      message="What you've entered won't be saved."
      onCancel={onCancel}
      onConfirm={onDiscard}
      title="Discard changes?"
    />
  );
}
