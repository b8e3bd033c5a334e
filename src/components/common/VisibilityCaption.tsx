import { StyleSheet, View } from 'react-native';
import type { Visibility } from '../../api/generated';
import { VISIBILITY_APPEARANCE } from '../tags/tagAppearance';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

interface VisibilityCaptionProps {
  prefix: string;
  visibility: Visibility;
}

export function VisibilityCaption({ prefix, visibility }: VisibilityCaptionProps) {
  const { icon, label } = VISIBILITY_APPEARANCE[visibility];
  return (
    <View style={styles.row}>
      <ThemedText
        color="fgSecondary"
        numberOfLines={1}
        style={styles.prefix}
        variant="captionLarge"
      >
        {prefix}
      </ThemedText>
      <ThemedText aria-hidden color="fgSecondary" variant="captionLarge">
        ·
      </ThemedText>
      <Icon color="fgSecondary" name={icon} size={13} />
      <ThemedText color="fgSecondary" variant="captionLarge">
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 3 },
  prefix: { flexShrink: 1 },
});
