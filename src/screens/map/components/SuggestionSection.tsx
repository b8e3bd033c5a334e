import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/common/ThemedText';
import { spacing } from '../../../styles/tokens';

interface SuggestionSectionProps {
  title: string;
  headerRight?: ReactNode;
  children: ReactNode;
}

export function SuggestionSection({ title, headerRight, children }: SuggestionSectionProps) {
  return (
    <View>
      <View style={styles.header}>
        <ThemedText role="heading" variant="headingSmall">
          {title}
        </ThemedText>
        {headerRight}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: spacing.space8,
    minHeight: 36,
    paddingHorizontal: spacing.space16,
  },
});
