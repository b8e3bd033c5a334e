import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useToast } from '../../../components/common/ToastProvider';
import { useAppStore } from '../../../store/hooks';
import { readStoredDraft } from '../tagDraft';

/** On mount, reopens the editor if the app was killed or the session expired while it was open. */
export function useTagDraftRestoration(): void {
  const navigation = useNavigation();
  const showToast = useToast();
  const store = useAppStore();

  useEffect(() => {
    const draft = readStoredDraft(store.getState());
    if (draft) {
      navigation.navigate('TagEditor', draft.isNewTag ? {} : { tagId: draft.tagId });
      showToast('Draft restored');
    }
  }, [navigation, showToast, store]);
}
