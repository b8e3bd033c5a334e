import { useRef, useState } from 'react';
import { useToast } from '../../../components/common/ToastProvider';
import type { TagInput } from '../../../domain/tag';
import { tagFormSchema } from '../../../domain/tagForm';
import { useAppDispatch } from '../../../store/hooks';
import type { AppThunk } from '../../../store/storeTypes';
import { ListFullError } from '../../../sync/listMembership';
import { RecordNotFoundError } from '../../../sync/recordEdits';
import { addTag, editTag } from '../../../sync/tagWrites';
import type { TagDraft } from '../tagDraft';

export type SaveFailure = 'listFull' | 'storageError' | 'tagDeleted';

interface TagSaving {
  saveFailure: SaveFailure | null;
  saveTag: (input: TagInput) => Promise<void>;
}

function getSaveFailure(error: unknown): SaveFailure {
  if (error instanceof RecordNotFoundError) {
    return 'tagDeleted';
  }
  return error instanceof ListFullError ? 'listFull' : 'storageError';
}

export function useTagSaving(
  { tagId, isNewTag, initialValues }: TagDraft,
  onSaved: () => void,
): TagSaving {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [saveFailure, setSaveFailure] = useState<SaveFailure | null>(null);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isSubmittedRef = useRef(false);

  function buildWrite(input: TagInput): AppThunk<Promise<unknown>> {
    if (isNewTag) {
      return addTag(input, tagId);
    }
    if (saveFailure === 'tagDeleted') {
      const deletedPhotoIds = initialValues.photos.map(photo => photo.id);
      return addTag({
        ...input,
        photos: input.photos.filter(photo => !deletedPhotoIds.includes(photo.id)),
      });
    }
    return editTag(tagId, tagFormSchema.parse(initialValues), input);
  }

  async function saveTag(input: TagInput) {
    if (isSubmittedRef.current) {
      return;
    }
    isSubmittedRef.current = true;
    try {
      await dispatch(buildWrite(input));
    } catch (error) {
      isSubmittedRef.current = false;
      setSaveFailure(getSaveFailure(error));
      return;
    }
    showToast('Tag saved');
    onSaved();
  }

  return { saveFailure, saveTag };
}
