import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';

interface FormActionsProps {
  children: ReactNode;
}

/** Buttons at the bottom of scrollable content. A fixed footer would leave no room above the keyboard. */
export function FormActions({ children }: FormActionsProps) {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({ actions: { gap: spacing.space8, marginTop: 'auto' } });
