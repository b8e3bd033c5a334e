import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CircleIconButton } from '../../../components/common/CircleIconButton';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';

export const TOP_BAR_HEIGHT = 56;

interface FloatingTopBarProps {
  isOpaque: boolean;
  children?: ReactNode;
}

export function FloatingTopBar({ isOpaque, children }: FloatingTopBarProps) {
  const navigation = useNavigation();
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        isOpaque && styles.opaqueBar,
        { height: insets.top + TOP_BAR_HEIGHT, paddingTop: insets.top },
      ]}
    >
      <CircleIconButton
        icon="arrow-left"
        label="Back"
        onPress={() => navigation.goBack()}
        style={styles.backButton}
        variant={isOpaque ? 'inset' : 'elevated'}
      />
      {children}
    </View>
  );
}

const buildStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    bar: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.space8,
      paddingHorizontal: spacing.space16,
      pointerEvents: 'box-none',
      position: 'absolute',
      width: '100%',
      zIndex: 1,
    },
    opaqueBar: {
      backgroundColor: colors.bgScreen,
      boxShadow: `0 1px 0 ${colors.strokeSubtle}`,
      pointerEvents: 'auto',
    },
    backButton: { marginRight: 'auto' },
  });
