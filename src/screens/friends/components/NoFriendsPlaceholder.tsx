import { useNavigation } from '@react-navigation/native';
import { StatePlaceholder } from '../../../components/common/StatePlaceholder';
import { useShareActions } from '../../../components/sharing/useShareActions';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentUser } from '../../../store/profileSelectors';

/** Quotes the display name, because a new account has a generated one that nobody recognizes. */
export function NoFriendsPlaceholder() {
  const navigation = useNavigation();
  const user = useAppSelector(selectCurrentUser);
  const { shareHandle } = useShareActions();

  if (user === null) {
    return null;
  }
  return (
    <StatePlaceholder
      action={{ label: 'Invite a friend', onPress: () => void shareHandle(user.handle) }}
      icon="account-multiple-plus-outline"
      message={`People will see you as “${user.displayName}”.`}
      secondaryAction={{
        label: 'Change your name',
        onPress: () => navigation.navigate('EditProfile'),
      }}
      title="No friends yet — search by handle."
    />
  );
}
