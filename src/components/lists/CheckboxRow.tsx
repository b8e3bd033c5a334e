import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';
import { ThemedText } from '../common/ThemedText';

interface CheckboxRowProps {
  title: string;
  image: ReactNode;
  accessibilityHint: string;
  isChecked: boolean;
  isDisabled: boolean;
  onPress: () => void;
  /** The lines under the title. */
  children: ReactNode;
}

export function CheckboxRow({
  title,
  image,
  accessibilityHint,
  isChecked,
  isDisabled,
  onPress,
  children,
}: CheckboxRowProps) {
  const isLargeText = useIsLargeText();
  const uncheckedColor = isDisabled ? 'strokeSubtle' : 'strokeControl';

  return (
    <ScalePressable
      accessibilityHint={accessibilityHint}
      aria-checked={isChecked}
      aria-label={title}
      disabled={isDisabled}
      onPress={() => onPress()}
      role="checkbox"
      style={styles.row}
    >
      {image}
      <View style={styles.text}>
        <ThemedText
          color={isDisabled ? 'fgTertiary' : 'fgDefault'}
          numberOfLines={isLargeText ? 2 : 1}
          variant="headingSmall"
        >
          {title}
        </ThemedText>
        {children}
      </View>
      <Icon
        color={isChecked ? 'accentFg' : uncheckedColor}
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
      />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.space12,
    minHeight: 64,
    paddingVertical: spacing.space8,
  },
  text: { flex: 1, gap: 2 },
});
