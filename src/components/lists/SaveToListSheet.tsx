import { describeSaveChange } from '../../domain/listDescriptions';
import type { DisplayTagSummary } from '../../domain/tag';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectListIdsWithTag, selectOwnLists } from '../../store/listSelectors';
import { setListsOfTag } from '../../sync/listWrites';
import { useToast } from '../common/ToastProvider';
import { ListPickerSheet } from './ListPickerSheet';
import { useListWrite } from './useListWrite';

interface SaveToListSheetProps {
  tag: DisplayTagSummary;
  onClose: () => void;
}

export function SaveToListSheet({ tag, onClose }: SaveToListSheetProps) {
  const store = useAppStore();
  const showToast = useToast();
  const runListWrite = useListWrite();
  const savedListIds = useAppSelector(state => selectListIdsWithTag(state, tag.id));

  function saveToLists(listIds: string[]) {
    // The store is read here because `listIds` can hold a list that is newer than this render.
    const message = describeSaveChange(selectOwnLists(store.getState()), savedListIds, listIds);
    if (message !== null) {
      void runListWrite(setListsOfTag(tag, listIds), () => showToast(message));
    }
  }

  return (
    <ListPickerSheet
      isVisible
      onClose={onClose}
      onConfirm={saveToLists}
      selectedListIds={savedListIds}
      tagVisibility={tag.visibility}
    />
  );
}
