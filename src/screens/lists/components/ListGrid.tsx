import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { ScrollView, StyleSheet } from 'react-native';
import { useListListsInfiniteQuery } from '../../../api/listsApi';
import { loadNextPage } from '../../../api/pagination';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { StatePlaceholder } from '../../../components/common/StatePlaceholder';
import { useRefreshControl } from '../../../components/common/useRefreshControl';
import { ListCard } from '../../../components/lists/ListCard';
import type { DisplayList } from '../../../domain/list';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectOwnLists } from '../../../store/listSelectors';
import { selectIsFirstPullPending } from '../../../store/queueSelectors';
import { spacing } from '../../../styles/tokens';
import { syncNow } from '../../../sync/runSync';
import { ListGridSkeleton } from './ListGridSkeleton';
import { SharedListRow } from './SharedListRow';
import { CELL_PADDING } from './gridLayout';

type GridItem = { type: 'ownList' | 'sharedList'; list: DisplayList } | { type: 'sharedHeading' };

interface ListGridProps {
  onCreatePress: () => void;
}

export function ListGrid({ onCreatePress }: ListGridProps) {
  const dispatch = useAppDispatch();
  const ownLists = useAppSelector(selectOwnLists);
  const isFirstPullPending = useAppSelector(selectIsFirstPullPending);
  const sharedListsQuery = useListListsInfiniteQuery({ ownerScope: 'friends' });
  const columnCount = useIsLargeText() ? 1 : 2;
  const refreshControl = useRefreshControl(() => {
    // A sync can include long uploads, so the spinner waits only for the shared lists.
    void dispatch(syncNow());
    return sharedListsQuery.refetch();
  });

  const sharedLists = sharedListsQuery.data?.pages.flatMap(page => page.results) ?? [];
  const items = buildGridItems(ownLists, sharedLists);
  const ownListsPlaceholder = isFirstPullPending ? (
    <ListGridSkeleton />
  ) : (
    <StatePlaceholder
      action={{ label: 'Create a list', onPress: onCreatePress }}
      icon="bookmark-multiple-outline"
      message="Collect trips, favourites and places to go."
      title="No lists yet"
    />
  );

  if (items.length === 0) {
    return (
      <ScrollView
        contentContainerStyle={[styles.content, styles.emptyContent]}
        refreshControl={refreshControl}
      >
        {ownListsPlaceholder}
      </ScrollView>
    );
  }

  return (
    <FlashList
      ListHeaderComponent={ownLists.length === 0 ? ownListsPlaceholder : null}
      contentContainerStyle={styles.content}
      data={items}
      getItemType={item => item.type}
      keyExtractor={item => ('list' in item ? item.list.id : item.type)}
      maintainVisibleContentPosition={{ disabled: true }}
      numColumns={columnCount}
      onEndReached={() => loadNextPage(sharedListsQuery)}
      overrideItemLayout={(layout, item) => {
        layout.span = item.type === 'ownList' ? 1 : columnCount;
      }}
      refreshControl={refreshControl}
      renderItem={renderGridItem}
    />
  );
}

function buildGridItems(ownLists: DisplayList[], sharedLists: DisplayList[]): GridItem[] {
  const ownItems = ownLists.map<GridItem>(list => ({ type: 'ownList', list }));
  const sharedItems = sharedLists.map<GridItem>(list => ({ type: 'sharedList', list }));
  return sharedItems.length === 0
    ? ownItems
    : [...ownItems, { type: 'sharedHeading' }, ...sharedItems];
}

function renderGridItem({ item }: ListRenderItemInfo<GridItem>) {
  switch (item.type) {
    case 'ownList':
      return <ListCard list={item.list} style={styles.card} />;
    case 'sharedHeading':
      return <SectionHeading style={styles.heading} title="Shared by friends" />;
    case 'sharedList':
      return <SharedListRow list={item.list} />;
  }
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.space16, paddingHorizontal: spacing.space16 - CELL_PADDING },
  emptyContent: { flexGrow: 1 },
  card: { paddingHorizontal: CELL_PADDING, paddingVertical: spacing.space8 },
  heading: { paddingHorizontal: CELL_PADDING },
});
