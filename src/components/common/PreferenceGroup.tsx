import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';

interface PreferenceGroupProps {
  children: ReactNode;
}

export function PreferenceGroup({ children }: PreferenceGroupProps) {
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const buildStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.bgElevated,
      borderColor: colors.strokeSubtle,
      borderRadius: radii.radius20,
      borderWidth: 1,
    },
    separator: { backgroundColor: colors.strokeSubtle, height: 1, marginLeft: 58 },
  });
