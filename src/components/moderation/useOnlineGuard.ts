import { useCallback } from 'react';
import { OFFLINE_MESSAGE } from '../../api/failureMessages';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppStore } from '../../store/hooks';
import { useToast } from '../common/ToastProvider';

/** Returns a stable function that runs `action` while online, and shows a toast while offline. */
export function useOnlineGuard(): (action: () => void) => void {
  const store = useAppStore();
  const showToast = useToast();

  return useCallback(
    action => (selectIsOnline(store.getState()) ? action() : showToast(OFFLINE_MESSAGE)),
    [showToast, store],
  );
}
