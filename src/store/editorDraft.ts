import { commitChanges } from './commitChanges';
import { deleteUnusedPhotoFiles } from './photoFiles';
import type { AppThunk, RootState } from './storeTypes';
import type { EditorDraft } from './userData';

export type { EditorDraft };

export function selectEditorDraft(state: RootState): EditorDraft | null {
  return state.userData.editorDraft;
}

export function saveEditorDraft(editorDraft: EditorDraft): AppThunk<Promise<void>> {
  return commitChanges(() => ({ editorDraft }));
}

/** Removes the draft, and the files of its photos that no tag uses. */
export function discardEditorDraft(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const photos = selectEditorDraft(getState())?.photos ?? [];
    await dispatch(commitChanges(() => ({ editorDraft: null })));
    await dispatch(deleteUnusedPhotoFiles(photos));
  };
}
