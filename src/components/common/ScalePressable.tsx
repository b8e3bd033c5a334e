import { type ReactNode, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated, { type CSSTransitionProperties, useReducedMotion } from 'react-native-reanimated';
import { durations } from '../../styles/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_TRANSITION: CSSTransitionProperties = {
  transitionDuration: durations.durationShort,
  transitionProperty: ['opacity', 'transform'],
  transitionTimingFunction: 'ease-out',
};

interface ScalePressableProps extends Omit<PressableProps, 'children' | 'style'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function ScalePressable({
  onPressIn,
  onPressOut,
  style,
  ...pressableProps
}: ScalePressableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={event => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={event => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      style={[
        PRESS_TRANSITION,
        style,
        isPressed && styles.dimmed,
        isPressed && !isMotionReduced && styles.scaled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.97 }] },
});
