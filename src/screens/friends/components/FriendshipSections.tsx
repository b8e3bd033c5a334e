import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useListFriendshipsQuery } from '../../../api/friendshipsApi';
import type { Friendship } from '../../../api/generated';
import { QueryErrorPlaceholder } from '../../../components/common/QueryErrorPlaceholder';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { useRefreshControl } from '../../../components/common/useRefreshControl';
import { OfflineActionsBanner } from '../../../components/layout/OfflineActionsBanner';
import { UserRowSkeleton } from '../../../components/users/UserRowSkeleton';
import { useFriendshipGroups } from '../../../hooks/useFriendshipGroups';
import { spacing } from '../../../styles/tokens';
import { FriendshipRow } from './FriendshipRow';
import { NoFriendsPlaceholder } from './NoFriendsPlaceholder';
import { OwnHandleCard } from './OwnHandleCard';

export function FriendshipSections() {
  const friendshipsQuery = useListFriendshipsQuery();
  const { incomingRequests, sentRequests, friends } = useFriendshipGroups();
  const refreshControl = useRefreshControl(friendshipsQuery.refetch);
  const listRef = useRef<SectionList<Friendship, { key: string }>>(null);
  useScrollToTop(listRef);

  const sections = [
    { key: 'Requests', data: incomingRequests },
    { key: 'Sent', data: sentRequests },
    { key: 'Your friends', data: friends },
  ].filter(section => section.data.length > 0);

  function renderPlaceholder() {
    if (friendshipsQuery.data) {
      return <NoFriendsPlaceholder />;
    }
    return friendshipsQuery.isError ? (
      <QueryErrorPlaceholder query={friendshipsQuery} />
    ) : (
      <UserRowSkeleton />
    );
  }

  return (
    <SectionList
      ListEmptyComponent={renderPlaceholder()}
      ListHeaderComponent={
        <>
          {friendshipsQuery.data && (
            <OfflineActionsBanner message="Reconnect to add or remove friends." />
          )}
          <OwnHandleCard />
        </>
      }
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ref={listRef}
      refreshControl={refreshControl}
      renderItem={({ item }) => <FriendshipRow friendship={item} />}
      renderSectionHeader={({ section }) => (
        <SectionHeading count={section.data.length} style={styles.heading} title={section.key} />
      )}
      sections={sections}
      stickySectionHeadersEnabled={false}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.space8 },
  heading: { paddingHorizontal: spacing.space16 },
});
