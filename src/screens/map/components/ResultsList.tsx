import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { ChipRow } from '../../../components/common/ChipRow';
import { Spinner } from '../../../components/common/Spinner';
import { StatePlaceholder } from '../../../components/common/StatePlaceholder';
import { TagListItem } from '../../../components/tags/TagListItem';
import { TagListItemSkeleton } from '../../../components/tags/TagListItemSkeleton';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../styles/tokens';
import type { MapController } from '../hooks/useMapController';
import { useResultsNotice } from '../hooks/useResultsNotice';
import { getResultAppearance } from '../mapResults';
import { CreateTagButton } from './CreateTagButton';
import { ModeChips } from './ModeChips';
import { ResultsListHeader } from './ResultsListHeader';

const CREATE_BUTTON_CLEARANCE = 80;

interface ResultsListProps {
  controller: MapController;
}

export function ResultsList({ controller }: ResultsListProps) {
  const { results, filters, openTag } = controller;
  const notice = useResultsNotice(controller);
  useAnnouncement(notice?.title);
  const hasTags = results.tags.length > 0;

  return (
    <View style={styles.container}>
      {results.mode !== 'search' && (
        <ChipRow>
          <ModeChips controller={controller} />
        </ChipRow>
      )}
      {notice && (
        <ScrollView contentContainerStyle={styles.placeholder}>
          <StatePlaceholder {...notice} />
        </ScrollView>
      )}
      {!notice && !hasTags && <TagListItemSkeleton />}
      {hasTags && (
        <FlatList
          // Another result set starts at its first row.
          key={JSON.stringify([results.mode, filters])}
          data={results.tags}
          keyExtractor={tag => tag.id}
          renderItem={({ item, index }) => (
            <TagListItem {...getResultAppearance(results, index)} tag={item} onPress={openTag} />
          )}
          ListHeaderComponent={<ResultsListHeader controller={controller} />}
          ListFooterComponent={results.loadMore && <Spinner label="Loading more" />}
          ListFooterComponentStyle={styles.footer}
          windowSize={7}
          onEndReached={results.loadMore}
          contentContainerStyle={styles.rows}
        />
      )}
      {results.mode !== 'search' && (
        <View style={styles.createButton}>
          <CreateTagButton onPress={controller.createTag} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  placeholder: { flexGrow: 1, paddingBottom: CREATE_BUTTON_CLEARANCE },
  rows: { paddingBottom: CREATE_BUTTON_CLEARANCE },
  footer: { padding: spacing.space16 },
  createButton: { bottom: spacing.space16, position: 'absolute', right: spacing.space16 },
});
