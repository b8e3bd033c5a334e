import { StyleSheet, View } from 'react-native';
import type { Hue } from '../../styles/colors';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { TextButton } from './TextButton';
import { ThemedText } from './ThemedText';

export interface PlaceholderAction {
  label: string;
  onPress: () => void;
  isBusy?: boolean;
}

interface StatePlaceholderProps {
  icon: IconName;
  hue?: Hue;
  title: string;
  message?: string;
  action?: PlaceholderAction;
  secondaryAction?: PlaceholderAction;
}

export function StatePlaceholder({
  icon,
  hue,
  title,
  message,
  action,
  secondaryAction,
}: StatePlaceholderProps) {
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.container}>
      <IconTile hue={hue} icon={icon} />
      <View style={styles.textGroup}>
        <ThemedText role="heading" style={styles.text} variant="headingMedium">
          {title}
        </ThemedText>
        {message !== undefined && (
          <ThemedText color="fgSecondary" style={styles.text}>
            {message}
          </ThemedText>
        )}
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <TextButton {...action} />}
          {secondaryAction && <TextButton {...secondaryAction} variant="plain" />}
        </View>
      )}
    </View>
  );
}

const buildStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    container: {
      alignItems: 'center',
      flexGrow: 1,
      gap: spacing.space16,
      justifyContent: 'center',
      padding: spacing.space24,
    },
    textGroup: { gap: spacing.space4, maxWidth: 300 },
    text: { textAlign: 'center' },
    actions: { gap: spacing.space4, marginTop: spacing.space4, minWidth: 180 },
  });
