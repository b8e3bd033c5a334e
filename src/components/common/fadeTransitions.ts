import { FadeIn, FadeOut, ReduceMotion } from 'react-native-reanimated';
import { durations } from '../../styles/tokens';

// By default Reanimated skips every transition under Reduce Motion, although a fade has no motion.
export const FADE_IN = FadeIn.duration(durations.durationMedium).reduceMotion(ReduceMotion.Never);
export const FADE_OUT = FadeOut.duration(durations.durationMedium).reduceMotion(ReduceMotion.Never);
export const SHORT_FADE_IN = FadeIn.duration(durations.durationShort).reduceMotion(
  ReduceMotion.Never,
);
