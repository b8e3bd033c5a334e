import { useCallback } from 'react';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/storeTypes';
import { ListFullError } from '../../sync/listMembership';
import { useToast } from '../common/ToastProvider';

type RunLocalWrite = <Result>(
  write: AppThunk<Promise<Result>>,
  onSuccess?: (result: Result) => void,
) => Promise<void>;

/** Returns a function that dispatches a local write, and shows a toast if the write fails. */
export function useLocalWrite(): RunLocalWrite {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return useCallback<RunLocalWrite>(
    (write, onSuccess) =>
      dispatch(write).then(onSuccess, (error: unknown) =>
        showToast(
          error instanceof ListFullError ? 'This list is full' : "Couldn't save your change",
        ),
      ),
    [dispatch, showToast],
  );
}
