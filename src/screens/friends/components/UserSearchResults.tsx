import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';
import { useListFriendshipsQuery, useSearchUsersQuery } from '../../../api/friendshipsApi';
import { OfflinePlaceholder } from '../../../components/common/OfflinePlaceholder';
import { QueryErrorPlaceholder } from '../../../components/common/QueryErrorPlaceholder';
import { StatePlaceholder } from '../../../components/common/StatePlaceholder';
import { FriendshipButtons } from '../../../components/users/FriendshipButtons';
import { UserRow } from '../../../components/users/UserRow';
import { UserRowSkeleton } from '../../../components/users/UserRowSkeleton';
import { findFriendship } from '../../../domain/friendships';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { selectIsOnline } from '../../../store/deviceSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentUser } from '../../../store/profileSelectors';
import { spacing } from '../../../styles/tokens';

interface UserSearchResultsProps {
  handle: string;
}

export function UserSearchResults({ handle }: UserSearchResultsProps) {
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const ownHandle = useAppSelector(selectCurrentUser)?.handle;
  const searchedHandle = useDebouncedValue(handle);
  const usersQuery = useSearchUsersQuery(searchedHandle, { skip: !isOnline });
  const { data: friendships = [] } = useListFriendshipsQuery();
  // While a search is in flight, `users` holds the results of the previous one.
  const { data: users = [], isError, isFetching } = usersQuery;

  function renderPlaceholder() {
    if (!isOnline) {
      return <OfflinePlaceholder message="Reconnect to search for people." />;
    }
    if (isError) {
      return <QueryErrorPlaceholder query={usersQuery} />;
    }
    if (isFetching) {
      return <UserRowSkeleton />;
    }
    return (
      <StatePlaceholder
        hue="neutral"
        icon="account-search-outline"
        message={
          searchedHandle === ownHandle
            ? "That's your own handle."
            : 'Check the spelling, or ask them to share their handle.'
        }
        title={`No one found for “@${searchedHandle}”`}
      />
    );
  }

  return (
    <FlatList
      ListEmptyComponent={renderPlaceholder()}
      contentContainerStyle={styles.list}
      data={isOnline && !isError ? users : []}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      renderItem={({ item: user }) => (
        <View style={styles.row}>
          <UserRow onPress={() => navigation.navigate('UserProfile', { user })} user={user}>
            <FriendshipButtons friendship={findFriendship(friendships, user.id)} user={user} />
          </UserRow>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingVertical: spacing.space8 },
  row: { paddingHorizontal: spacing.space16 },
});
