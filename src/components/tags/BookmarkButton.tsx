import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { formatCount } from '../../domain/formatting';
import { getHitSlop } from '../../styles/touchTarget';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';
import { ThemedText } from '../common/ThemedText';

const BUTTON_SIZE = 44;

interface BookmarkButtonProps {
  tagTitle: string;
  isSaved: boolean;
  onPress: () => void;
  saveCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function BookmarkButton({
  tagTitle,
  isSaved,
  onPress,
  saveCount = 0,
  style,
}: BookmarkButtonProps) {
  return (
    <ScalePressable
      accessibilityHint={tagTitle}
      aria-label={isSaved ? 'Saved' : 'Save to list'}
      hitSlop={getHitSlop(BUTTON_SIZE)}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Icon
        color={isSaved ? 'accentFg' : 'fgDefault'}
        name={isSaved ? 'bookmark' : 'bookmark-outline'}
      />
      {saveCount > 0 && <ThemedText variant="controlSmall">{formatCount(saveCount)}</ThemedText>}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 2,
    justifyContent: 'center',
    minHeight: BUTTON_SIZE,
    minWidth: BUTTON_SIZE,
  },
});
