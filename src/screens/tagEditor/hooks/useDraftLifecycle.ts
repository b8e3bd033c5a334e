import {
  CommonActions,
  type NavigationAction,
  useFocusEffect,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { TagInput } from '../../../domain/tag';
import { type TagFormValues, tagFormValuesSchema } from '../../../domain/tagForm';
import { discardEditorDraft, saveEditorDraft } from '../../../store/editorDraft';
import { useAppDispatch } from '../../../store/hooks';
import { logBackgroundError } from '../../../store/logBackgroundError';
import type { TagDraft } from '../tagDraft';

interface DraftLifecycle {
  /** Deletes the stored draft and leaves the screen without a confirmation. */
  closeEditor: (action?: NavigationAction) => void;
  isDiscardDialogVisible: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
}

/** Stores the draft after every change, and asks before a navigation discards changes. */
export function useDraftLifecycle(
  { getValues, subscribe }: UseFormReturn<TagFormValues, unknown, TagInput>,
  draft: TagDraft,
): DraftLifecycle {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isClosingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  useFocusEffect(
    useCallback(() => {
      function storeDraft() {
        if (!isClosingRef.current) {
          // The store freezes its state, whereas the form mutates its values, so this copies them.
          const values = tagFormValuesSchema.parse(getValues());
          dispatch(saveEditorDraft({ content: { ...draft, values }, photos: values.photos })).catch(
            logBackgroundError,
          );
        }
      }
      storeDraft();
      return subscribe({ formState: { values: true }, callback: storeDraft });
    }, [dispatch, draft, getValues, subscribe]),
  );

  function closeEditor(action: NavigationAction = CommonActions.goBack()) {
    if (!isClosingRef.current) {
      isClosingRef.current = true;
      dispatch(discardEditorDraft()).catch(logBackgroundError);
    }
    navigation.dispatch(action);
  }

  // React Navigation does not prevent an action a second time, so closeEditor can dispatch it.
  usePreventRemove(true, ({ data: { action } }) => {
    const hasChanges = JSON.stringify(getValues()) !== JSON.stringify(draft.initialValues);
    if (hasChanges && !isClosingRef.current) {
      setBlockedAction(action);
    } else {
      closeEditor(action);
    }
  });

  return {
    closeEditor,
    isDiscardDialogVisible: blockedAction !== undefined,
    confirmDiscard: () => closeEditor(blockedAction),
    cancelDiscard: () => setBlockedAction(undefined),
  };
}
