import { FlatList, StyleSheet } from 'react-native';
import { getFailureMessage } from '../../api/failureMessages';
import type { UserSummary } from '../../api/generated';
import { useListBlockedUsersQuery, useUnblockUserMutation } from '../../api/moderationApi';
import { QueryErrorPlaceholder } from '../../components/common/QueryErrorPlaceholder';
import { StatePlaceholder } from '../../components/common/StatePlaceholder';
import { TextButton } from '../../components/common/TextButton';
import { ThemedText } from '../../components/common/ThemedText';
import { useToast } from '../../components/common/ToastProvider';
import { OfflineActionsBanner } from '../../components/layout/OfflineActionsBanner';
import { ScreenScaffold } from '../../components/layout/ScreenScaffold';
import { UserRow } from '../../components/users/UserRow';
import { UserRowSkeleton } from '../../components/users/UserRowSkeleton';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../styles/tokens';

const BLOCK_EXPLANATION =
  "You and the people you block can't see each other's tags, lists or handles.";

export function BlockedUsersScreen() {
  const blockedUsersQuery = useListBlockedUsersQuery();
  const [unblockUser] = useUnblockUserMutation();
  const isOnline = useAppSelector(selectIsOnline);
  const showToast = useToast();
  const users = blockedUsersQuery.data ?? [];

  async function removeBlock({ id, handle }: UserSummary) {
    const { error } = await unblockUser(id);
    showToast(
      error ? getFailureMessage(error, `Couldn't unblock @${handle}`) : `Unblocked @${handle}`,
    );
  }

  function renderPlaceholder() {
    if (blockedUsersQuery.data) {
      return (
        <StatePlaceholder
          hue="neutral"
          icon="account-cancel-outline"
          message={BLOCK_EXPLANATION}
          title="You haven't blocked anyone"
        />
      );
    }
    return blockedUsersQuery.isError ? (
      <QueryErrorPlaceholder query={blockedUsersQuery} />
    ) : (
      <UserRowSkeleton />
    );
  }

  return (
    <ScreenScaffold
      banner={
        blockedUsersQuery.data && <OfflineActionsBanner message="Reconnect to unblock someone." />
      }
      title="Blocked users"
    >
      <FlatList
        ListEmptyComponent={renderPlaceholder()}
        ListHeaderComponent={
          users.length > 0 ? (
            <ThemedText color="fgSecondary" style={styles.explanation}>
              {BLOCK_EXPLANATION}
            </ThemedText>
          ) : null
        }
        contentContainerStyle={styles.list}
        data={users}
        renderItem={({ item: user }) => (
          <UserRow user={user}>
            <TextButton
              accessibilityLabel={`Unblock, ${user.displayName}`}
              isCompact
              isDisabled={!isOnline}
              label="Unblock"
              onPress={() => void removeBlock(user)}
              variant="secondary"
            />
          </UserRow>
        )}
      />
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.space16 },
  explanation: { paddingVertical: spacing.space12 },
});
