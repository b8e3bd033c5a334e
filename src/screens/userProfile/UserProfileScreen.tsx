import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useListFriendshipsQuery } from '../../api/friendshipsApi';
import { ScreenScaffold } from '../../components/layout/ScreenScaffold';
import { FriendshipButtons } from '../../components/users/FriendshipButtons';
import { UserOverflowMenu } from '../../components/users/UserOverflowMenu';
import { findFriendship } from '../../domain/friendships';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentUser } from '../../store/profileSelectors';
import { OtherUserContent } from './components/OtherUserContent';
import { OwnContent } from './components/OwnContent';
import { UserCard } from './components/UserCard';

type UserProfileScreenProps = StaticScreenProps<ReactNavigation.RootParamList['UserProfile']>;

export function UserProfileScreen({ route }: UserProfileScreenProps) {
  const { user } = route.params;
  const navigation = useNavigation();
  const currentUser = useAppSelector(selectCurrentUser);
  const { data: friendships } = useListFriendshipsQuery();
  const friendship = findFriendship(friendships ?? [], user.id);

  if (user.id === currentUser?.id) {
    return (
      <ScreenScaffold title="">
        <OwnContent header={<UserCard user={currentUser} />} />
      </ScreenScaffold>
    );
  }

  return (
    <ScreenScaffold
      headerRight={
        <UserOverflowMenu
          friendship={friendship}
          onBlocked={() => navigation.goBack()}
          user={user}
          variant="inset"
        />
      }
      title=""
    >
      <OtherUserContent
        header={
          <UserCard user={user}>
            {friendships && (
              <FriendshipButtons canCancelRequest friendship={friendship} user={user} />
            )}
          </UserCard>
        }
        user={user}
      />
    </ScreenScaffold>
  );
}
