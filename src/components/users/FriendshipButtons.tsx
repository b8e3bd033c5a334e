import { toApiError } from '../../api/apiErrors';
import { getFailureMessage } from '../../api/failureMessages';
import {
  useAcceptFriendRequestMutation,
  useDeclineFriendRequestMutation,
  useDeleteFriendshipMutation,
  useSendFriendRequestMutation,
} from '../../api/friendshipsApi';
import type { Friendship, UserSummary } from '../../api/generated';
import { getRelationship } from '../../domain/friendships';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { MetadataBadge } from '../common/MetadataBadge';
import { TextButton } from '../common/TextButton';
import { useToast } from '../common/ToastProvider';

interface FriendshipButtonsProps {
  user: UserSummary;
  friendship: Friendship | undefined;
  /** Shows "Cancel request" for a sent request, instead of the label "Requested". */
  canCancelRequest?: boolean;
}

/** The next step toward a friendship with `user`, or its status when there is none to take. */
export function FriendshipButtons({
  user,
  friendship,
  canCancelRequest = false,
}: FriendshipButtonsProps) {
  const isOnline = useAppSelector(selectIsOnline);
  const showToast = useToast();
  const [sendRequest, { isLoading: isSending }] = useSendFriendRequestMutation();
  const [acceptRequest] = useAcceptFriendRequestMutation();
  const [declineRequest] = useDeclineFriendRequestMutation();
  const [cancelRequest] = useDeleteFriendshipMutation();

  async function reportFailure(mutation: Promise<{ error?: unknown }>, message: string) {
    const { error } = await mutation;
    if (toApiError(error).kind === 'notFound') {
      showToast(friendship ? 'This request is no longer open' : "This account isn't available");
    } else if (error) {
      showToast(getFailureMessage(error, message));
    }
  }

  function buildButtonProps(label: string) {
    const accessibilityLabel = `${label}, ${user.displayName}`;
    return { accessibilityLabel, isCompact: true, isDisabled: !isOnline, label };
  }

  if (!friendship) {
    return (
      <TextButton
        {...buildButtonProps('Add friend')}
        isBusy={isSending}
        onPress={() => void reportFailure(sendRequest(user.id), "Couldn't send the request")}
      />
    );
  }

  switch (getRelationship(friendship)) {
    case 'friend':
      return <MetadataBadge hue="success" icon="account-multiple-check" label="Friends" />;
    case 'incomingRequest':
      return (
        <>
          <TextButton
            {...buildButtonProps('Accept')}
            onPress={() =>
              void reportFailure(acceptRequest(friendship), "Couldn't accept the request")
            }
          />
          <TextButton
            {...buildButtonProps('Decline')}
            onPress={() =>
              void reportFailure(declineRequest(friendship.id), "Couldn't decline the request")
            }
            variant="secondary"
          />
        </>
      );
    case 'sentRequest':
      return canCancelRequest ? (
        <TextButton
          {...buildButtonProps('Cancel request')}
          onPress={() =>
            void reportFailure(cancelRequest(friendship.id), "Couldn't cancel the request")
          }
          variant="secondary"
        />
      ) : (
        <MetadataBadge icon="clock-outline" label="Requested" />
      );
  }
}
