import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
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

type GridRow =
  | { type: 'ownLists'; key: string; lists: DisplayList[] }
  | { type: 'sharedHeading'; key: string }
  | { type: 'sharedList'; key: string; list: DisplayList };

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
  const listRef = useRef<FlatList<GridRow>>(null);
  useScrollToTop(listRef);

  const sharedLists = sharedListsQuery.data?.pages.flatMap(page => page.results) ?? [];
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

  function renderRow(row: GridRow) {
    switch (row.type) {
      case 'ownLists':
        return (
          <View style={styles.cards}>
            {row.lists.map(list => (
              <ListCard
                key={list.id}
                list={list}
                style={[styles.card, { width: `${100 / columnCount}%` }]}
              />
            ))}
          </View>
        );
      case 'sharedHeading':
        return <SectionHeading style={styles.heading} title="Shared by friends" />;
      case 'sharedList':
        return <SharedListRow list={row.list} />;
    }
  }

  return (
    <FlatList
      ListHeaderComponent={ownLists.length === 0 ? ownListsPlaceholder : null}
      ListHeaderComponentStyle={sharedLists.length === 0 && styles.fullHeightHeader}
      contentContainerStyle={styles.content}
      data={[...buildOwnRows(ownLists, columnCount), ...buildSharedRows(sharedLists)]}
      onEndReached={() => loadNextPage(sharedListsQuery)}
      ref={listRef}
      refreshControl={refreshControl}
      renderItem={({ item }) => renderRow(item)}
    />
  );
}

/** FlatList's `numColumns` would also apply to the shared lists, which fill the width. */
function buildOwnRows(lists: DisplayList[], columnCount: number): GridRow[] {
  const rows: GridRow[] = [];
  for (let index = 0; index < lists.length; index += columnCount) {
    rows.push({
      type: 'ownLists',
      key: `own-${index}`,
      lists: lists.slice(index, index + columnCount),
    });
  }
  return rows;
}

function buildSharedRows(lists: DisplayList[]): GridRow[] {
  const rows = lists.map<GridRow>(list => ({ type: 'sharedList', key: list.id, list }));
  return rows.length === 0 ? [] : [{ type: 'sharedHeading', key: 'sharedHeading' }, ...rows];
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingBottom: spacing.space16,
    paddingHorizontal: spacing.space16 - CELL_PADDING,
  },
  fullHeightHeader: { flexGrow: 1 },
  cards: { flexDirection: 'row' },
  card: { paddingHorizontal: CELL_PADDING, paddingVertical: spacing.space8 },
  heading: { paddingHorizontal: CELL_PADDING },
});
