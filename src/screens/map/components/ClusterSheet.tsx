import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ModalBottomSheet } from '../../../components/common/ModalBottomSheet';
import { TextButton } from '../../../components/common/TextButton';
import { SaveToListContext, useSaveToList } from '../../../components/lists/SaveToListContext';
import { TagListItem } from '../../../components/tags/TagListItem';
import { formatQuantity } from '../../../domain/formatting';
import type { DisplayTagSummary } from '../../../domain/tag';
import { spacing } from '../../../styles/tokens';

// A sheet does not virtualize its rows, and an import can put hundreds of tags at one position.
const PAGE_SIZE = 20;

interface ClusterSheetProps {
  tags: DisplayTagSummary[];
  onTagPress: (tag: DisplayTagSummary) => void;
  onClose: () => void;
}

export function ClusterSheet({ tags, onTagPress, onClose }: ClusterSheetProps) {
  const openSaveToList = useSaveToList();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  function openTag(tag: DisplayTagSummary) {
    onClose();
    onTagPress(tag);
  }

  return (
    <ModalBottomSheet
      isVisible
      title={`${formatQuantity(tags.length, 'tag')} here`}
      onClose={onClose}
    >
      {/* A sheet's content renders above SaveToListProvider. */}
      <SaveToListContext value={openSaveToList}>
        <View style={styles.rows}>
          {tags.slice(0, rowCount).map(tag => (
            <TagListItem key={tag.id} tag={tag} onPress={openTag} />
          ))}
        </View>
      </SaveToListContext>
      {rowCount < tags.length && (
        <TextButton
          label="Show more"
          variant="secondary"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </ModalBottomSheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.space16 } });
