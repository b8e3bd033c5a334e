import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { ScalePressable } from '../../../components/common/ScalePressable';
import { ThemedText } from '../../../components/common/ThemedText';
import type { Hue } from '../../../styles/colors';
import { spacing } from '../../../styles/tokens';

export interface CaptionedRowProps {
  icon: IconName;
  hue: Hue;
  title: string;
  caption: string;
  onPress?: () => void;
}

export function CaptionedRow({ icon, hue, title, caption, onPress }: CaptionedRowProps) {
  // A row that opens something can truncate its text, because the destination shows all of it.
  const numberOfLines = onPress ? 2 : undefined;
  const content = (
    <>
      <IconTile hue={hue} icon={icon} size={34} />
      <View style={styles.text}>
        <ThemedText numberOfLines={numberOfLines} variant="controlMedium">
          {title}
        </ThemedText>
        <ThemedText color="fgSecondary" numberOfLines={numberOfLines} variant="captionLarge">
          {caption}
        </ThemedText>
      </View>
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <ScalePressable aria-label={`${title}, ${caption}`} onPress={onPress} style={styles.row}>
      {content}
      <Icon color="fgTertiary" name="chevron-right" size={20} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.space12,
    minHeight: 60,
    paddingHorizontal: spacing.space12,
    paddingVertical: spacing.space8,
  },
  text: { flex: 1 },
});
