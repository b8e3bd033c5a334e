import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';
import { spacing } from '../../styles/tokens';
import { ThemedText } from './ThemedText';

interface SectionHeadingProps {
  title: string;
  count?: number;
  style?: StyleProp<TextStyle>;
}

export function SectionHeading({ title, count, style }: SectionHeadingProps) {
  return (
    <ThemedText role="heading" style={[styles.heading, style]} variant="headingMedium">
      {title}
      {count !== undefined && (
        <ThemedText color="fgTertiary" style={styles.count} variant="headingMedium">
          {` ${count}`}
        </ThemedText>
      )}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.space4, paddingTop: spacing.space16 },
  count: { fontWeight: '500' },
});
