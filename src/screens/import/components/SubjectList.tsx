import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../../components/common/TextButton';
import { ThemedText } from '../../../components/common/ThemedText';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';

// A sheet cannot virtualize its content, and an import can have 20,000 notices.
const PAGE_SIZE = 100;

interface SubjectListProps {
  subjects: string[];
}

export function SubjectList({ subjects }: SubjectListProps) {
  const styles = useThemedStyles(buildStyles);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <View>
      {subjects.slice(0, visibleCount).map((subject, index) => (
        <View key={index} style={styles.row}>
          <ThemedText variant="controlMedium">{subject || 'Untitled'}</ThemedText>
        </View>
      ))}
      {subjects.length > visibleCount && (
        <TextButton
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          variant="secondary"
        />
      )}
    </View>
  );
}

const buildStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      borderTopColor: colors.strokeSubtle,
      borderTopWidth: 1,
      paddingVertical: spacing.space12,
    },
  });
