import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { ScrollView, StyleSheet } from 'react-native';
import { useListFriendshipsQuery } from '../../../api/friendshipsApi';
import type { Friendship } from '../../../api/generated';
import { QueryErrorPlaceholder } from '../../../components/common/QueryErrorPlaceholder';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { StatePlaceholder } from '../../../components/common/StatePlaceholder';
import { useRefreshControl } from '../../../components/common/useRefreshControl';
import { OfflineActionsBanner } from '../../../components/users/OfflineActionsBanner';
import { UserRowSkeleton } from '../../../components/users/UserRowSkeleton';
import { useFriendshipGroups } from '../../../hooks/useFriendshipGroups';
import { spacing } from '../../../styles/tokens';
import { FriendshipRow } from './FriendshipRow';
import { OwnHandleCard } from './OwnHandleCard';

type SectionItem =
  { type: 'heading'; title: string; count: number } | { type: 'row'; friendship: Friendship };

export function FriendshipSections() {
  const friendshipsQuery = useListFriendshipsQuery();
  const { incomingRequests, sentRequests, friends } = useFriendshipGroups();
  const refreshControl = useRefreshControl(friendshipsQuery.refetch);

  const items = [
    ...buildSection('Requests', incomingRequests),
    ...buildSection('Sent', sentRequests),
    ...buildSection('Your friends', friends),
  ];

  function renderPlaceholder() {
    if (friendshipsQuery.data) {
      return (
        <StatePlaceholder
          icon="account-multiple-plus-outline"
          message="Friends see the tags and lists that you share with them."
          title="No friends yet — search by handle."
        />
      );
    }
    return friendshipsQuery.isError ? (
      <QueryErrorPlaceholder query={friendshipsQuery} />
    ) : (
      <UserRowSkeleton />
    );
  }

  if (items.length === 0) {
    return (
      <ScrollView
        contentContainerStyle={styles.emptyContent}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        <OwnHandleCard />
        {renderPlaceholder()}
      </ScrollView>
    );
  }

  return (
    <FlashList
      ListHeaderComponent={
        <>
          <OfflineActionsBanner message="Reconnect to add or remove friends." />
          <OwnHandleCard />
        </>
      }
      contentContainerStyle={styles.content}
      data={items}
      getItemType={item => item.type}
      keyExtractor={item => (item.type === 'row' ? item.friendship.id : item.title)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      renderItem={renderSectionItem}
    />
  );
}

function buildSection(title: string, friendships: Friendship[]): SectionItem[] {
  const rows = friendships.map<SectionItem>(friendship => ({ type: 'row', friendship }));
  return rows.length === 0 ? [] : [{ type: 'heading', title, count: rows.length }, ...rows];
}

function renderSectionItem({ item }: ListRenderItemInfo<SectionItem>) {
  return item.type === 'row' ? (
    <FriendshipRow friendship={item.friendship} />
  ) : (
    <SectionHeading count={item.count} style={styles.heading} title={item.title} />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.space8 },
  emptyContent: { flexGrow: 1 },
  heading: { paddingHorizontal: spacing.space16 },
});
