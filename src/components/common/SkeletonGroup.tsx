import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

const REVEAL_DELAY_MS = 150;
const REVEAL_DURATION_MS = 120;
const PULSE_PERIOD_MS = 1200;
const REVEAL_KEYFRAMES = { from: { opacity: 0 }, to: { opacity: 1 } };
const PULSE_KEYFRAMES = { from: { opacity: 1 }, '50%': { opacity: 0.55 }, to: { opacity: 1 } };

const REVEAL_ANIMATION: CSSAnimationProperties = {
  animationDelay: REVEAL_DELAY_MS,
  animationDuration: REVEAL_DURATION_MS,
  animationFillMode: 'backwards',
  animationName: REVEAL_KEYFRAMES,
};

const REVEAL_AND_PULSE_ANIMATION: CSSAnimationProperties = {
  animationDelay: [REVEAL_DELAY_MS, REVEAL_DELAY_MS + REVEAL_DURATION_MS],
  animationDuration: [REVEAL_DURATION_MS, PULSE_PERIOD_MS],
  animationFillMode: ['backwards', 'none'],
  animationIterationCount: [1, 'infinite'],
  animationName: [REVEAL_KEYFRAMES, PULSE_KEYFRAMES],
};

interface SkeletonGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Appears after a delay, so that a fast response shows no skeleton. */
export function SkeletonGroup({ style, children }: SkeletonGroupProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      aria-label="Loading"
      role="progressbar"
      style={[style, isMotionReduced ? REVEAL_ANIMATION : REVEAL_AND_PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}
