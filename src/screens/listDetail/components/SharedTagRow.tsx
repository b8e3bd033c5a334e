import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSaveToList } from '../../../components/lists/SaveToListContext';
import { BookmarkButton } from '../../../components/tags/BookmarkButton';
import type { DisplayTagSummary } from '../../../domain/tag';
import { useAppSelector } from '../../../store/hooks';
import { selectIsTagSaved } from '../../../store/listSelectors';
import { spacing } from '../../../styles/tokens';
import { ListTagRow } from './ListTagRow';

interface SharedTagRowProps {
  tag: DisplayTagSummary;
  index: number;
}

/** A row of another user's list. */
export const SharedTagRow = memo(function SharedTagRowContent({ tag, index }: SharedTagRowProps) {
  const isSaved = useAppSelector(state => selectIsTagSaved(state, tag.id));
  const openSaveToList = useSaveToList();

  return (
    <View style={styles.row}>
      <ListTagRow index={index} tag={tag} />
      <BookmarkButton isSaved={isSaved} onPress={() => openSaveToList(tag)} tagTitle={tag.title} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingRight: spacing.space8 },
});
