import { useToast } from '../../../components/common/ToastProvider';
import { useAppDispatch } from '../../../store/hooks';
import type { AppThunk } from '../../../store/storeTypes';

/** Returns a function that dispatches a setting's thunk and reports a failed storage write. */
export function useSettingWriter(): (thunk: AppThunk<Promise<void>>) => void {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return function writeSetting(thunk) {
    dispatch(thunk).catch(() => showToast("Couldn't save this setting"));
  };
}
