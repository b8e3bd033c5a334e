import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { ToastOffsetContext } from '../../../components/common/ToastProvider';

/** Raises toasts by `offset` points while the screen is in front. */
export function useToastOffset(offset: number): void {
  const setOffset = useContext(ToastOffsetContext);
  useFocusEffect(
    useCallback(() => {
      setOffset(offset);
      return () => setOffset(0);
    }, [offset, setOffset]),
  );
}
