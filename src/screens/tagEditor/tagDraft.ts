import { z } from 'zod';
import {
  buildExistingTagValues,
  buildNewTagValues,
  type TagFormValues,
  tagFormValuesSchema,
} from '../../domain/tagForm';
import { selectEditorDraft } from '../../store/editorDraft';
import { selectListIdsWithTag } from '../../store/listSelectors';
import { selectDefaultVisibility } from '../../store/profileSelectors';
import type { RootState } from '../../store/storeTypes';
import { selectOwnTag } from '../../store/tagSelectors';

type TagEditorParams = ReactNavigation.RootParamList['TagEditor'];

const tagDraftSchema = z.object({
  /** Null for a new tag. */
  tagId: z.string().nullable(),
  /** The values that the editor first opened with. Saving writes only what differs from them. */
  initialValues: tagFormValuesSchema,
  values: tagFormValuesSchema,
});

export type TagDraft = z.infer<typeof tagDraftSchema>;

export function readStoredDraft(state: RootState): TagDraft | undefined {
  return tagDraftSchema.safeParse(selectEditorDraft(state)?.content).data;
}

function buildInitialValues(state: RootState, params: TagEditorParams): TagFormValues | undefined {
  if (!('tagId' in params)) {
    return buildNewTagValues(params, selectDefaultVisibility(state));
  }
  const tag = selectOwnTag(state, params.tagId);
  return tag && buildExistingTagValues(tag, selectListIdsWithTag(state, tag.id));
}

/**
 * Resumes the stored draft if it is for the same tag, and starts a new one otherwise. Returns
 * undefined when `params.tagId` is not one of the user's tags.
 */
export function openDraft(state: RootState, params: TagEditorParams): TagDraft | undefined {
  const tagId = 'tagId' in params ? params.tagId : null;
  const storedDraft = readStoredDraft(state);
  if (storedDraft?.tagId === tagId) {
    return storedDraft;
  }
  const initialValues = buildInitialValues(state, params);
  return initialValues && { tagId, initialValues, values: initialValues };
}
