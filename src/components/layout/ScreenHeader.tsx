import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { CircleIconButton } from '../common/CircleIconButton';
import { ThemedText } from '../common/ThemedText';

export interface ScreenHeaderProps {
  title: string;
  variant?: 'tab' | 'pushed' | 'modal';
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  headerRight?: ReactNode;
}

export function ScreenHeader({
  title,
  variant = 'pushed',
  onBack,
  headerRight,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  const styles = useThemedStyles(buildStyles);

  const sideStyle = [styles.side, Boolean(headerRight) && styles.wideSide];

  if (variant === 'tab') {
    return (
      <View style={styles.header}>
        <ThemedText numberOfLines={1} role="heading" style={styles.tabTitle} variant="displayLarge">
          {title}
        </ThemedText>
        {headerRight}
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <View style={sideStyle}>
        <CircleIconButton
          icon={variant === 'modal' ? 'close' : 'arrow-left'}
          label={variant === 'modal' ? 'Close' : 'Back'}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      </View>
      {title !== '' && (
        <ThemedText numberOfLines={2} role="heading" style={styles.title} variant="headingMedium">
          {title}
        </ThemedText>
      )}
      <View style={[sideStyle, styles.rightSide]}>{headerRight}</View>
    </View>
  );
}

const buildStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    header: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.space8,
      justifyContent: 'space-between',
      minHeight: 52,
      paddingHorizontal: spacing.space16,
      paddingVertical: spacing.space4,
    },
    tabTitle: { flex: 1 },
    title: { flexShrink: 1, textAlign: 'center' },
    side: { flexDirection: 'row', gap: spacing.space8, minWidth: 44 },
    // minWidth exceeds the width of a compact button, so both sides match and center the title.
    wideSide: { minWidth: 72 },
    rightSide: { justifyContent: 'flex-end' },
  });
