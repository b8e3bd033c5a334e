import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { PANEL_OVERLAP } from './listLayout';

interface RoundedPanelProps {
  children: ReactNode;
}

/** Overlaps the bottom of the map that precedes it. */
export function RoundedPanel({ children }: RoundedPanelProps) {
  const styles = useThemedStyles(buildStyles);
  return <View style={styles.panel}>{children}</View>;
}

const buildStyles = ({ colors, isDark, radii, spacing }: Theme) =>
  StyleSheet.create({
    panel: {
      backgroundColor: colors.bgScreen,
      borderTopLeftRadius: radii.radius28,
      borderTopRightRadius: radii.radius28,
      // The land of the dark map has nearly the color of the panel.
      boxShadow: isDark ? `0 -1px 0 ${colors.strokeSubtle}` : undefined,
      marginTop: -PANEL_OVERLAP,
      paddingBottom: spacing.space8,
      paddingHorizontal: spacing.space16,
      paddingTop: 20,
    },
  });
