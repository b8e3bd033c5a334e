import { useState } from 'react';
import { getFailureMessage } from '../../api/failureMessages';
import { useDeleteFriendshipMutation } from '../../api/friendshipsApi';
import type { Friendship, UserSummary } from '../../api/generated';
import { ConfirmationDialog } from '../common/ConfirmationDialog';
import { OverflowMenu } from '../common/OverflowMenu';
import type { MenuItem } from '../common/PopupMenu';
import { useToast } from '../common/ToastProvider';
import { useModeration } from '../moderation/ModerationContext';
import { useOnlineGuard } from '../moderation/useOnlineGuard';

interface UserOverflowMenuProps {
  user: UserSummary;
  friendship: Friendship | undefined;
  variant?: 'inset' | 'plain';
  onBlocked?: () => void;
}

export function UserOverflowMenu({ user, friendship, variant, onBlocked }: UserOverflowMenuProps) {
  const { buildModerationItems } = useModeration();
  const runIfOnline = useOnlineGuard();
  const showToast = useToast();
  const [deleteFriendship] = useDeleteFriendshipMutation();
  const [friendshipToRemove, setFriendshipToRemove] = useState<Friendship | null>(null);

  async function removeFriend(friendshipId: string) {
    setFriendshipToRemove(null);
    const { error } = await deleteFriendship(friendshipId);
    if (error) {
      showToast(getFailureMessage(error, "Couldn't remove this friend"));
    }
  }

  const friendItems: MenuItem[] =
    friendship?.status === 'accepted'
      ? [
          {
            label: 'Remove friend',
            icon: 'account-minus-outline',
            onPress: () => runIfOnline(() => setFriendshipToRemove(friendship)),
          },
        ]
      : [];
  const moderationItems = buildModerationItems({
    targetType: 'user',
    targetId: user.id,
    owner: user,
    onBlocked,
  });

  return (
    <>
      <OverflowMenu
        items={[...friendItems, ...moderationItems]}
        label={`More options, ${user.displayName}`}
        variant={variant}
      />
      {friendshipToRemove && (
        <ConfirmationDialog
          confirmLabel="Remove friend"
          isVisible
          message="You'll only see each other's Public tags and lists."
          onCancel={() => setFriendshipToRemove(null)}
          onConfirm={() => void removeFriend(friendshipToRemove.id)}
          title={`Remove ${friendshipToRemove.otherUser.displayName}?`}
        />
      )}
    </>
  );
}
