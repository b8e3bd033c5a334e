import { useState } from 'react';
import type { Visibility } from '../../../api/generated';
import { useToast } from '../../../components/common/ToastProvider';
import { useLocalWrite } from '../../../components/forms/useLocalWrite';
import { useShareActions } from '../../../components/sharing/useShareActions';
import type { DisplayList } from '../../../domain/list';
import { findLessVisibleTags } from '../../../domain/listContents';
import type { DisplayTagSummary } from '../../../domain/tag';
import { useAppSelector } from '../../../store/hooks';
import { selectIsListOnServer } from '../../../store/listSelectors';
import { setListFields } from '../../../sync/listWrites';

/** Both purposes have the same steps. Only `share` ends in the system's share sheet. */
type Purpose = 'changeVisibility' | 'share';

interface ListSharing {
  /** Null while the visibility sheet is closed. */
  visibilitySheetPurpose: Purpose | null;
  /** Null while the dialog about less visible tags is closed. */
  tagsDialogPurpose: Purpose | null;
  startSharing: () => void;
  startVisibilityChange: () => void;
  selectVisibility: (visibility: Visibility) => void;
  closeVisibilitySheet: () => void;
  completeTagsDialog: () => void;
  closeTagsDialog: () => void;
}

/** The steps are: choose a visibility, decide about less visible tags, then share the link. */
export function useListSharing(list: DisplayList, tags: DisplayTagSummary[]): ListSharing {
  const runLocalWrite = useLocalWrite();
  const { shareList } = useShareActions();
  const showToast = useToast();
  const isOnServer = useAppSelector(state => selectIsListOnServer(state, list.id));
  const [visibilitySheetPurpose, setVisibilitySheetPurpose] = useState<Purpose | null>(null);
  const [tagsDialogPurpose, setTagsDialogPurpose] = useState<Purpose | null>(null);

  function finishSteps(purpose: Purpose | null) {
    setTagsDialogPurpose(null);
    if (purpose === 'share') {
      void shareList(list);
    }
  }

  function checkTags(listVisibility: Visibility, purpose: Purpose | null) {
    const lessVisibleTags = findLessVisibleTags(tags, listVisibility);
    // Without a link to share, the dialog has a choice to offer only for the user's own tags.
    if (lessVisibleTags.some(tag => purpose === 'share' || tag.ownerId === list.ownerId)) {
      setTagsDialogPurpose(purpose);
    } else {
      finishSteps(purpose);
    }
  }

  function startSharing() {
    if (!isOnServer) {
      showToast('You can share this list once it has synced');
    } else if (list.visibility === 'private') {
      setVisibilitySheetPurpose('share');
    } else {
      checkTags(list.visibility, 'share');
    }
  }

  function selectVisibility(visibility: Visibility) {
    void runLocalWrite(setListFields(list.id, { visibility }), () => {
      if (visibility !== 'private') {
        checkTags(visibility, visibilitySheetPurpose);
      }
    });
  }

  return {
    visibilitySheetPurpose,
    tagsDialogPurpose,
    startSharing,
    startVisibilityChange: () => setVisibilitySheetPurpose('changeVisibility'),
    selectVisibility,
    closeVisibilitySheet: () => setVisibilitySheetPurpose(null),
    completeTagsDialog: () => finishSteps(tagsDialogPurpose),
    closeTagsDialog: () => setTagsDialogPurpose(null),
  };
}
