import { useWindowDimensions } from 'react-native';

/** On a narrower screen, the mode chips and "+" do not fit in one row at full size. */
const MIN_FULL_SIZE_WIDTH = 350;

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_FULL_SIZE_WIDTH;
}
