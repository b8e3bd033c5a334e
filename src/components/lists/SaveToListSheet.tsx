import { describeSaveChange } from '../../domain/listDescriptions';
import type { DisplayTagSummary } from '../../domain/tag';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectListIdsWithTag, selectOwnLists } from '../../store/listSelectors';
import { setListsOfTag } from '../../sync/listWrites';
import { useToast } from '../common/ToastProvider';
import { useLocalWrite } from '../forms/useLocalWrite';
import { ListPicker } from './ListPicker';

interface SaveToListSheetProps {
  tag: DisplayTagSummary;
  onClose: () => void;
}

export function SaveToListSheet({ tag, onClose }: SaveToListSheetProps) {
  const store = useAppStore();
  const showToast = useToast();
  const runLocalWrite = useLocalWrite();
  const savedListIds = useAppSelector(state => selectListIdsWithTag(state, tag.id));

  function saveToLists(listIds: string[]) {
    // The store is read here because `listIds` can hold a list that is newer than this render.
    const message = describeSaveChange(selectOwnLists(store.getState()), savedListIds, listIds);
    if (message !== null) {
      void runLocalWrite(setListsOfTag(tag, listIds), () => showToast(message));
    }
  }

  return (
    <ListPicker
      onClose={onClose}
      onConfirm={saveToLists}
      selectedListIds={savedListIds}
      tagVisibility={tag.visibility}
    />
  );
}
