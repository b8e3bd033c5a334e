import { useNavigation } from '@react-navigation/native';
import { StatePlaceholder } from '../../../components/common/StatePlaceholder';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentUser } from '../../../store/profileSelectors';

/** Quotes the display name, because a new account has a generated one that nobody recognizes. */
export function NoFriendsPlaceholder() {
  const navigation = useNavigation();
  const displayName = useAppSelector(selectCurrentUser)?.displayName ?? '';

  return (
    <StatePlaceholder
      icon="account-multiple-plus-outline"
      message={`People will see you as “${displayName}”.`}
      secondaryAction={{
        label: 'Change your name',
        onPress: () => navigation.navigate('EditProfile'),
      }}
      title="No friends yet — search by handle."
    />
  );
}
