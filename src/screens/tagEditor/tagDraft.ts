import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { buildEmptyFields, buildFormValues, tagFormValuesSchema } from '../../domain/tagForm';
import { selectEditorDraft } from '../../store/editorDraft';
import { selectListIdsWithTag } from '../../store/listSelectors';
import { selectDefaultVisibility } from '../../store/profileSelectors';
import type { RootState } from '../../store/storeTypes';
import { selectOwnTag } from '../../store/tagSelectors';

type TagEditorParams = ReactNavigation.RootParamList['TagEditor'];
type NewTagParams = Exclude<TagEditorParams, { tagId: string }>;

const tagDraftSchema = z.object({
  tagId: z.string(),
  isNewTag: z.boolean(),
  /** The values that the editor first opened with. Saving writes only what differs from them. */
  initialValues: tagFormValuesSchema,
  values: tagFormValuesSchema,
});

export type TagDraft = z.infer<typeof tagDraftSchema>;

export function readStoredDraft(state: RootState): TagDraft | undefined {
  const draft = tagDraftSchema.safeParse(selectEditorDraft(state)?.content).data;
  // The app can be killed between saving a tag and deleting its draft.
  const isAlreadySaved = draft?.isNewTag && selectOwnTag(state, draft.tagId) !== undefined;
  return isAlreadySaved ? undefined : draft;
}

function openNewTagDraft(state: RootState, { position, prefill }: NewTagParams): TagDraft {
  const storedDraft = readStoredDraft(state);
  if (storedDraft?.isNewTag && !position && !prefill) {
    return storedDraft;
  }
  const fields = prefill?.fields ?? buildEmptyFields(selectDefaultVisibility(state));
  const values = buildFormValues(fields, {
    listIds: prefill?.listIds ?? [],
    photos: [],
    position: position ?? null,
  });
  return {
    tagId: prefill?.newTagId ?? generateUuid(),
    isNewTag: true,
    initialValues: values,
    values,
  };
}

function openExistingTagDraft(state: RootState, tagId: string): TagDraft | undefined {
  const storedDraft = readStoredDraft(state);
  if (storedDraft?.tagId === tagId) {
    return storedDraft;
  }
  const tag = selectOwnTag(state, tagId);
  if (!tag) {
    return undefined;
  }
  const values = buildFormValues(tag, {
    listIds: selectListIdsWithTag(state, tagId),
    photos: tag.photos,
    position: tag,
  });
  return { tagId, isNewTag: false, initialValues: values, values };
}

/**
 * Resumes the stored draft if it matches `params`, and starts a new one otherwise. Returns
 * undefined when `params.tagId` is not one of the user's tags.
 */
export function openDraft(state: RootState, params: TagEditorParams): TagDraft | undefined {
  return 'tagId' in params
    ? openExistingTagDraft(state, params.tagId)
    : openNewTagDraft(state, params);
}
