import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';

interface OutlinedCardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function OutlinedCard({ style, children }: OutlinedCardProps) {
  const styles = useThemedStyles(buildStyles);
  return <View style={[styles.card, style]}>{children}</View>;
}

const buildStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.bgElevated,
      borderColor: colors.strokeSubtle,
      borderRadius: radii.radius20,
      borderWidth: 1,
    },
  });
