import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { formatQuantity, joinMetadata } from '../../domain/formatting';
import type { DisplayList } from '../../domain/list';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../styles/tokens';
import { MetadataBadge } from '../common/MetadataBadge';
import { ScalePressable } from '../common/ScalePressable';
import { ThemedText } from '../common/ThemedText';
import { VisibilityCaption } from '../common/VisibilityCaption';
import { SYNC_STATE_APPEARANCE, VISIBILITY_APPEARANCE } from '../tags/tagAppearance';
import { ListCover } from './ListCover';

interface ListCardProps {
  list: DisplayList;
  style?: StyleProp<ViewStyle>;
}

export const ListCard = memo(function ListCardContent({ list, style }: ListCardProps) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const countLabel = formatQuantity(list.tagCount, 'place');
  const syncBadge = list.syncState === 'synced' ? null : SYNC_STATE_APPEARANCE[list.syncState];

  return (
    <ScalePressable
      accessibilityHint={joinMetadata([
        countLabel,
        VISIBILITY_APPEARANCE[list.visibility].label,
        syncBadge?.label,
      ])}
      aria-label={list.name}
      onPress={() => navigation.navigate('ListDetail', { listId: list.id })}
      style={style}
    >
      <View>
        <ListCover source={list.cover} />
        {syncBadge && (
          <View style={styles.syncBadge}>
            <MetadataBadge {...syncBadge} />
          </View>
        )}
      </View>
      <ThemedText
        numberOfLines={isLargeText || isNarrowWindow ? 2 : 1}
        style={styles.name}
        variant="headingSmall"
      >
        {list.name}
      </ThemedText>
      <VisibilityCaption prefix={countLabel} visibility={list.visibility} />
    </ScalePressable>
  );
});

const styles = StyleSheet.create({
  syncBadge: { left: spacing.space8, position: 'absolute', top: spacing.space8 },
  name: { marginTop: spacing.space8 },
});
