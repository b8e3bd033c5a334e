import { Platform } from 'react-native';

/** Returns the hitSlop that extends a control of `size` points to the platform's minimum target. */
export function getHitSlop(size: number): number {
  const minTargetSize = Platform.OS === 'android' ? 48 : 44;
  return Math.max(0, (minTargetSize - size) / 2);
}
