import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { MetadataBadge } from '../../../components/common/MetadataBadge';
import { ScalePressable } from '../../../components/common/ScalePressable';
import { StarRating } from '../../../components/common/StarRating';
import { ThemedText } from '../../../components/common/ThemedText';
import { TagThumbnail } from '../../../components/tags/TagThumbnail';
import { buildTagAccessibilityHint } from '../../../components/tags/tagAccessibility';
import {
  SYNC_STATE_APPEARANCE,
  VISIBILITY_APPEARANCE,
  VISIT_STATUS_APPEARANCE,
} from '../../../components/tags/tagAppearance';
import type { DisplayTagSummary } from '../../../domain/tag';
import { getSubcategoryLabel } from '../../../domain/taxonomy';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { spacing } from '../../../styles/tokens';
import { ROW_THUMBNAIL_SIZE } from './listLayout';

const NARROW_THUMBNAIL_SIZE = 48;

interface ListTagRowProps extends Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'onLongPress'
> {
  tag: DisplayTagSummary;
  index: number;
  hasVisibilityIcon?: boolean;
}

export const ListTagRow = memo(function ListTagRowContent({
  tag,
  index,
  hasVisibilityIcon = false,
  ...pressableProps
}: ListTagRowProps) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const thumbnailSize = isNarrowWindow ? NARROW_THUMBNAIL_SIZE : ROW_THUMBNAIL_SIZE;

  return (
    <ScalePressable
      {...pressableProps}
      accessibilityHint={buildTagAccessibilityHint(tag, null)}
      aria-label={`${index + 1}. ${tag.title}`}
      onPress={() => navigation.navigate('TagDetail', { tagId: tag.id })}
      style={styles.row}
    >
      <ThemedText style={styles.number} variant="controlSmall">
        {index + 1}
      </ThemedText>
      <TagThumbnail category={tag.category} size={thumbnailSize} source={tag.thumbnail} />
      <View style={styles.text}>
        <View style={styles.line}>
          <ThemedText
            numberOfLines={isLargeText || isNarrowWindow ? 2 : 1}
            style={styles.shrinkableText}
            variant="headingSmall"
          >
            {tag.title}
          </ThemedText>
          {hasVisibilityIcon && (
            <Icon color="fgTertiary" name={VISIBILITY_APPEARANCE[tag.visibility].icon} size={14} />
          )}
        </View>
        <View style={[styles.line, isLargeText && styles.wrappingLine]}>
          <View>
            <TagStatus tag={tag} />
          </View>
          <ThemedText
            color="fgSecondary"
            numberOfLines={1}
            style={styles.shrinkableText}
            variant="captionLarge"
          >
            {getSubcategoryLabel(tag.category, tag.subcategory)}
          </ThemedText>
        </View>
      </View>
    </ScalePressable>
  );
});

/** The line has room for one of the sync state, the visit status and the rating. */
function TagStatus({ tag }: Pick<ListTagRowProps, 'tag'>) {
  if (tag.syncState !== 'synced') {
    return <MetadataBadge {...SYNC_STATE_APPEARANCE[tag.syncState]} />;
  }
  if (tag.visitStatus === 'planned' || tag.rating === null) {
    return <MetadataBadge {...VISIT_STATUS_APPEARANCE[tag.visitStatus]} />;
  }
  return <StarRating rating={tag.rating} />;
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.space8,
    paddingLeft: spacing.space12,
    paddingRight: spacing.space8,
    paddingVertical: spacing.space8,
  },
  number: { fontVariant: ['tabular-nums'], minWidth: 26, textAlign: 'center' },
  text: { flex: 1, gap: spacing.space4, marginLeft: spacing.space4 },
  line: { alignItems: 'center', columnGap: 6, flexDirection: 'row' },
  wrappingLine: { flexWrap: 'wrap' },
  shrinkableText: { flexShrink: 1 },
});
