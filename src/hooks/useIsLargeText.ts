import { useWindowDimensions } from 'react-native';

// Android reports its 130% setting as a 32-bit float that is slightly below 1.3.
const LARGE_FONT_SCALE_THRESHOLD = 1.29;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE_THRESHOLD;
}
