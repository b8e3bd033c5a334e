import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CircleIconButton } from '../../../components/common/CircleIconButton';
import { spacing } from '../../../styles/tokens';
import { TOOLBAR_HEIGHT } from './listLayout';

interface FloatingToolbarProps {
  /** Fills the space between the back button and `children`. */
  center?: ReactNode;
  children?: ReactNode;
}

export function FloatingToolbar({ center, children }: FloatingToolbarProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.toolbar, { top: insets.top }]}>
      <CircleIconButton
        icon="arrow-left"
        label="Back"
        onPress={() => navigation.goBack()}
        variant="elevated"
      />
      <View style={styles.center}>{center}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.space8,
    left: spacing.space16,
    minHeight: TOOLBAR_HEIGHT,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.space16,
  },
  center: { alignItems: 'center', flex: 1, pointerEvents: 'none' },
});
