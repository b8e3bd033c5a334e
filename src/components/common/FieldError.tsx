import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

interface FieldErrorProps {
  message: string;
}

export function FieldError({ message }: FieldErrorProps) {
  const styles = useThemedStyles(buildStyles);
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon color="dangerFg" name="alert-circle" size={16} />
      <ThemedText color="dangerFg" role="alert" style={styles.message} variant="captionLarge">
        {message}
      </ThemedText>
    </View>
  );
}

const buildStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { alignItems: 'center', flexDirection: 'row', gap: 6, paddingHorizontal: spacing.space4 },
    message: { flex: 1 },
  });
