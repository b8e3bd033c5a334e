import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Visibility } from '../../api/generated';
import { listFormSchema, NEW_LIST_VALUES } from '../../domain/listForm';
import { useAppSelector } from '../../store/hooks';
import { selectOwnLists } from '../../store/listSelectors';
import { spacing } from '../../styles/tokens';
import { addList } from '../../sync/listWrites';
import { FormTextField } from '../common/FormTextField';
import { IconTile } from '../common/IconTile';
import { ScalePressable } from '../common/ScalePressable';
import { TextButton } from '../common/TextButton';
import { ThemedText } from '../common/ThemedText';
import { FormSheet } from '../forms/FormSheet';
import { useLocalWrite } from '../forms/useLocalWrite';
import { ListPickerRow, PICKER_COVER_SIZE } from './ListPickerRow';

export interface ListPickerProps {
  /** The selection when the sheet opens. */
  selectedListIds: string[];
  tagVisibility: Visibility;
  /** Called by "Done", before `onClose`. */
  onConfirm: (listIds: string[]) => void;
  onClose: () => void;
}

export function ListPicker({
  selectedListIds: initialListIds,
  tagVisibility,
  onConfirm,
  onClose,
}: ListPickerProps) {
  const lists = useAppSelector(selectOwnLists);
  const runLocalWrite = useLocalWrite();
  const [selectedIds, setSelectedIds] = useState(initialListIds);
  const [isNameFieldOpen, setIsNameFieldOpen] = useState(lists.length === 0);
  const { control, formState, getValues, handleSubmit, reset } = useForm({
    resolver: zodResolver(listFormSchema),
    defaultValues: NEW_LIST_VALUES,
  });

  function toggleList(listId: string) {
    setSelectedIds(ids =>
      ids.includes(listId) ? ids.filter(id => id !== listId) : [...ids, listId],
    );
  }

  function submitNewList(onCreated: (listId: string) => void) {
    void handleSubmit(fields => runLocalWrite(addList(fields), onCreated))();
  }

  function createAndSelectList() {
    submitNewList(listId => {
      toggleList(listId);
      setIsNameFieldOpen(false);
      reset();
    });
  }

  function closeWithSelection(listIds: string[]) {
    onConfirm(listIds);
    onClose();
  }

  function confirmSelection() {
    if (getValues('name').trim() === '') {
      closeWithSelection(selectedIds);
    } else {
      submitNewList(listId => closeWithSelection([...selectedIds, listId]));
    }
  }

  return (
    <FormSheet
      footer={
        <TextButton isBusy={formState.isSubmitting} label="Done" onPress={confirmSelection} />
      }
      hasChanges={formState.isDirty}
      onClose={onClose}
      title="Save to list"
    >
      <View>
        {isNameFieldOpen ? (
          <View style={styles.nameField}>
            <FormTextField
              autoFocus
              control={control}
              enterKeyHint="done"
              label="List name"
              name="name"
              onSubmitEditing={createAndSelectList}
              placeholder="Weekend in Rome"
              trailing={
                <TextButton
                  isCompact
                  isDisabled={formState.isSubmitting}
                  label="Create"
                  onPress={createAndSelectList}
                  variant="secondary"
                />
              }
            />
          </View>
        ) : (
          <ScalePressable
            aria-label="New list"
            onPress={() => setIsNameFieldOpen(true)}
            style={styles.newListRow}
          >
            <IconTile icon="plus" size={PICKER_COVER_SIZE} />
            <ThemedText color="accentFg" variant="headingSmall">
              New list
            </ThemedText>
          </ScalePressable>
        )}
        {lists.map(list => (
          <ListPickerRow
            hasTag={initialListIds.includes(list.id)}
            isSelected={selectedIds.includes(list.id)}
            key={list.id}
            list={list}
            onPress={() => toggleList(list.id)}
            tagVisibility={tagVisibility}
          />
        ))}
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  nameField: { paddingVertical: spacing.space4 },
  newListRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.space12, minHeight: 64 },
});
