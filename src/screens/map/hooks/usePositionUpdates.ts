import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevicePosition } from '../../../hooks/DevicePositionProvider';

const UPDATE_INTERVAL_MS = 30_000;

/** Keeps the position dot, the distances and "+" current while the user walks with the map open. */
export function usePositionUpdates(): void {
  const isFocused = useIsFocused();
  const { refreshPosition } = useDevicePosition();

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const intervalId = setInterval(() => void refreshPosition(), UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isFocused, refreshPosition]);
}
