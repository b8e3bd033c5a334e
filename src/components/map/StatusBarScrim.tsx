import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';

/** Fades the map behind the status bar, so that pins do not obscure the clock. */
export function StatusBarScrim() {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  return <View style={[styles.scrim, { height: insets.top / 2 }]} />;
}

const buildStyles = ({ mapPalette }: Theme) =>
  StyleSheet.create({
    scrim: {
      backgroundColor: mapPalette.land,
      boxShadow: `0 0 28px 32px ${mapPalette.land}`,
      opacity: 0.85,
      pointerEvents: 'none',
      position: 'absolute',
      width: '100%',
    },
  });
