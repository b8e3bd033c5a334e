import { getFailureMessage } from '../../api/failureMessages';
import type { UserSummary } from '../../api/generated';
import { useBlockUserMutation } from '../../api/moderationApi';
import { ConfirmationDialog } from '../common/ConfirmationDialog';
import { useToast } from '../common/ToastProvider';

interface BlockDialogProps {
  user: UserSummary;
  onBlocked?: () => void;
  onClose: () => void;
}

export function BlockDialog({ user, onBlocked, onClose }: BlockDialogProps) {
  const [blockUser, { isLoading }] = useBlockUserMutation();
  const showToast = useToast();

  async function confirmBlock() {
    const { error } = await blockUser(user.id);
    onClose();
    if (error) {
      showToast(getFailureMessage(error, `Couldn't block @${user.handle}`));
    } else {
      showToast(`Blocked @${user.handle}`);
      onBlocked?.();
    }
  }

  return (
    <ConfirmationDialog
      confirmLabel="Block"
      isBusy={isLoading}
      isVisible
      message="You won't see each other's tags or lists, and you'll no longer be friends."
      onCancel={onClose}
      onConfirm={() => void confirmBlock()}
      title={`Block @${user.handle}?`}
    />
  );
}
