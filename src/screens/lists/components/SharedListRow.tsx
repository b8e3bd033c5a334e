import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { ScalePressable } from '../../../components/common/ScalePressable';
import { ThemedText } from '../../../components/common/ThemedText';
import { UserAvatar } from '../../../components/common/UserAvatar';
import { ListCover } from '../../../components/lists/ListCover';
import { formatQuantity, joinMetadata } from '../../../domain/formatting';
import type { DisplayList } from '../../../domain/list';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../styles/tokens';
import { CELL_PADDING } from './gridLayout';

interface SharedListRowProps {
  list: DisplayList;
}

export function SharedListRow({ list }: SharedListRowProps) {
  const navigation = useNavigation();
  const lineCount = useIsLargeText() ? 2 : 1;
  const caption = joinMetadata([list.owner.displayName, formatQuantity(list.tagCount, 'place')]);

  return (
    <ScalePressable
      accessibilityHint={caption}
      aria-label={list.name}
      onPress={() => navigation.navigate('ListDetail', { listId: list.id })}
      style={styles.row}
    >
      <ListCover size={64} source={list.cover} />
      <View style={styles.text}>
        <ThemedText numberOfLines={lineCount} variant="headingSmall">
          {list.name}
        </ThemedText>
        <View style={styles.owner}>
          <UserAvatar size={20} user={list.owner} />
          <ThemedText
            color="fgSecondary"
            numberOfLines={lineCount}
            style={styles.caption}
            variant="captionLarge"
          >
            {caption}
          </ThemedText>
        </View>
      </View>
      <Icon color="fgTertiary" name="chevron-right" />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.space12, padding: CELL_PADDING },
  text: { flex: 1, gap: spacing.space4 },
  owner: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  caption: { flex: 1 },
});
