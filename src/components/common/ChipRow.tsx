import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';

interface ChipRowProps {
  children: ReactNode;
}

export function ChipRow({ children }: ChipRowProps) {
  const styles = useThemedStyles(buildStyles);
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const buildStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    // A ScrollView clips hitSlop and shadows, so it extends past its layout box.
    row: { flexGrow: 0, flexShrink: 0, marginVertical: -spacing.space4 },
    content: {
      alignItems: 'center',
      gap: spacing.space8,
      paddingHorizontal: spacing.space16,
      paddingVertical: spacing.space8,
    },
  });
