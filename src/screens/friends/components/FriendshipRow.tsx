import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { Friendship } from '../../../api/generated';
import { FriendshipButtons } from '../../../components/users/FriendshipButtons';
import { UserOverflowMenu } from '../../../components/users/UserOverflowMenu';
import { UserRow } from '../../../components/users/UserRow';
import { spacing } from '../../../styles/tokens';

interface FriendshipRowProps {
  friendship: Friendship;
}

export function FriendshipRow({ friendship }: FriendshipRowProps) {
  const navigation = useNavigation();
  const user = friendship.otherUser;

  return (
    <View style={styles.container}>
      <UserRow onPress={() => navigation.navigate('UserProfile', { user })} user={user}>
        {friendship.status === 'accepted' ? (
          <UserOverflowMenu friendship={friendship} user={user} />
        ) : (
          <FriendshipButtons canCancelRequest friendship={friendship} user={user} />
        )}
      </UserRow>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: spacing.space16 } });
