import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { QueryField } from '../../../components/common/QueryField';
import { StatePlaceholder } from '../../../components/common/StatePlaceholder';
import { StatusBanner } from '../../../components/common/StatusBanner';
import { TextButton } from '../../../components/common/TextButton';
import { useToast } from '../../../components/common/ToastProvider';
import { UnsavedChangesGuard } from '../../../components/forms/UnsavedChangesGuard';
import { useLocalWrite } from '../../../components/forms/useLocalWrite';
import { ScreenScaffold } from '../../../components/layout/ScreenScaffold';
import { formatQuantity } from '../../../domain/formatting';
import { type DisplayList, MAX_LIST_TAG_COUNT } from '../../../domain/list';
import { getRemainingCapacity } from '../../../domain/listContents';
import type { DisplayTagSummary } from '../../../domain/tag';
import { spacing } from '../../../styles/tokens';
import { addTagsToList } from '../../../sync/listWrites';
import { useAddableTags } from '../hooks/useAddableTags';
import { NoAddableTagsPlaceholder } from './NoAddableTagsPlaceholder';
import { TagPickerRow } from './TagPickerRow';

interface TagPickerProps {
  list: DisplayList;
}

export function TagPicker({ list }: TagPickerProps) {
  const navigation = useNavigation();
  const runLocalWrite = useLocalWrite();
  const showToast = useToast();
  const [query, setQuery] = useState('');
  const [selectedTags, setSelectedTags] = useState<DisplayTagSummary[]>([]);
  const [isSaving, setIsSaving] = useState(false);
  const addableTags = useAddableTags(list, query);
  const hasSelection = selectedTags.length > 0;
  const isAtCapacity = selectedTags.length >= getRemainingCapacity(list);
  const selectionLabel = formatQuantity(selectedTags.length, 'place');

  function toggleTag(tag: DisplayTagSummary) {
    setSelectedTags(tags =>
      tags.some(({ id }) => id === tag.id)
        ? tags.filter(({ id }) => id !== tag.id)
        : [...tags, tag],
    );
  }

  async function addSelectedTags() {
    setIsSaving(true);
    await runLocalWrite(addTagsToList(list.id, selectedTags), () => {
      navigation.goBack();
      showToast(`Added ${selectionLabel}`);
    });
    setIsSaving(false);
  }

  function renderPlaceholder() {
    return query.trim() === '' ? (
      <NoAddableTagsPlaceholder listId={list.id} />
    ) : (
      <StatePlaceholder
        hue="neutral"
        icon="magnify-close"
        title={`No results for “${query.trim()}”`}
      />
    );
  }

  return (
    <ScreenScaffold
      banner={
        isAtCapacity && (
          <StatusBanner
            hue="warning"
            icon="alert-circle-outline"
            message={`A list holds up to ${MAX_LIST_TAG_COUNT} places.`}
            style={styles.banner}
            title="This list is full"
          />
        )
      }
      footer={
        (hasSelection || addableTags.length > 0) && (
          <TextButton
            isBusy={isSaving}
            isDisabled={!hasSelection}
            label={hasSelection ? `Add ${selectionLabel}` : 'Select places to add'}
            onPress={() => void addSelectedTags()}
          />
        )
      }
      subheader={
        <QueryField
          label="Search your places"
          onChangeText={setQuery}
          placeholder="Name, label or city"
          value={query}
        />
      }
      title="Add places"
      variant="modal"
    >
      <FlatList
        ListEmptyComponent={renderPlaceholder()}
        contentContainerStyle={styles.content}
        data={addableTags}
        keyExtractor={tag => tag.id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: tag }) => (
          <TagPickerRow
            canSelect={!isAtCapacity}
            isSelected={selectedTags.some(({ id }) => id === tag.id)}
            onPress={() => toggleTag(tag)}
            tag={tag}
          />
        )}
      />
      <UnsavedChangesGuard hasChanges={hasSelection && !isSaving} />
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.space16, marginTop: spacing.space8 },
  content: { flexGrow: 1, paddingHorizontal: spacing.space16, paddingVertical: spacing.space8 },
});
