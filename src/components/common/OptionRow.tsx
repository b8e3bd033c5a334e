import { StyleSheet, View } from 'react-native';
import type { Hue } from '../../styles/colors';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ScalePressable } from './ScalePressable';
import { ThemedText } from './ThemedText';

interface OptionRowProps {
  icon: IconName;
  hue?: Hue;
  title: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  icon,
  hue = 'neutral',
  title,
  description,
  isSelected,
  onPress,
}: OptionRowProps) {
  const styles = useThemedStyles(buildStyles);
  return (
    <ScalePressable
      accessibilityHint={description}
      aria-checked={isSelected}
      aria-label={title}
      onPress={() => onPress()}
      role="radio"
      style={styles.row}
    >
      <IconTile hue={hue} icon={icon} size={44} />
      <View style={styles.text}>
        <ThemedText variant="controlLarge">{title}</ThemedText>
        {description !== undefined && (
          <ThemedText color="fgSecondary" variant="captionLarge">
            {description}
          </ThemedText>
        )}
      </View>
      <Icon
        color={isSelected ? 'accentFg' : 'strokeControl'}
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={24}
      />
    </ScalePressable>
  );
}

const buildStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { alignItems: 'center', flexDirection: 'row', gap: spacing.space12, minHeight: 52 },
    text: { flex: 1 },
  });
