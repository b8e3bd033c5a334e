import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { formatSaveCount, joinMetadata } from '../../domain/formatting';
import { WIDENED_RADIUS_METERS } from '../../domain/nearMe';
import type { DisplayTagSummary } from '../../domain/tag';
import { useCurrentTag } from '../../hooks/useCurrentTag';
import { useDistanceMeters } from '../../hooks/useDistanceMeters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppSelector } from '../../store/hooks';
import { selectIsTagSaved } from '../../store/listSelectors';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { MetadataBadge } from '../common/MetadataBadge';
import { ScalePressable } from '../common/ScalePressable';
import { StarRating } from '../common/StarRating';
import { ThemedText } from '../common/ThemedText';
import { useSaveToList } from '../lists/SaveToListContext';
import { BookmarkButton } from './BookmarkButton';
import { LabelBadges } from './LabelBadges';
import { TagLocationCaption } from './TagLocationCaption';
import { TagThumbnail } from './TagThumbnail';
import { buildTagAccessibilityHint } from './tagAccessibility';
import {
  SYNC_STATE_APPEARANCE,
  VISIBILITY_APPEARANCE,
  VISIT_STATUS_APPEARANCE,
} from './tagAppearance';
import { useSummaryThumbnailSize } from './useSummaryThumbnailSize';

// The sum of the horizontal margins, padding and gap of a preview card.
const CARD_SPACING_WIDTH = 72;

export interface TagSummaryAppearance {
  rank?: number;
  /** `browse` shows the city and the status badges; `search` shows the street and the labels. */
  variant?: 'browse' | 'search';
}

export interface TagSummaryProps extends TagSummaryAppearance {
  tag: DisplayTagSummary;
  onPress: (tag: DisplayTagSummary) => void;
}

interface TagSummaryRowProps extends TagSummaryProps {
  hasBadges: boolean;
  style: StyleProp<ViewStyle>;
}

/** The content that TagListItem and TagPreviewCard share. */
export function TagSummaryRow({
  tag: listedTag,
  onPress,
  rank,
  variant = 'browse',
  hasBadges,
  style,
}: TagSummaryRowProps) {
  const styles = useThemedStyles(buildStyles);
  const isLargeText = useIsLargeText();
  const thumbnailSize = useSummaryThumbnailSize();
  const tag = useCurrentTag(listedTag);
  const distanceMeters = useDistanceMeters(tag);
  const isSaved = useAppSelector(state => selectIsTagSaved(state, tag.id));
  const openSaveToList = useSaveToList();
  const street = variant === 'search' ? tag.address.split(',')[0] : undefined;
  // The results in a distant town all have the same distance, which would truncate their streets.
  const hasDistance = !street || (distanceMeters ?? 0) <= WIDENED_RADIUS_METERS;
  const hasLabelBadges =
    variant === 'search' && tag.labels.length > 0 && tag.syncState === 'synced';

  return (
    <View style={style}>
      <ScalePressable
        accessibilityHint={buildTagAccessibilityHint(tag, distanceMeters)}
        aria-label={tag.title}
        onPress={() => onPress(tag)}
        style={styles.row}
      >
        <View>
          <TagThumbnail category={tag.category} size={thumbnailSize} source={tag.thumbnail} />
          {rank !== undefined && (
            <View style={styles.rankBadge}>
              <ThemedText color="fgOnAccent" variant="captionMedium">{`#${rank}`}</ThemedText>
            </View>
          )}
        </View>
        <View style={styles.details}>
          <ThemedText
            numberOfLines={isLargeText ? 2 : 1}
            style={styles.titleBesideBookmark}
            variant="headingSmall"
          >
            {tag.title}
          </ThemedText>
          <TagLocationCaption
            distanceMeters={hasDistance ? distanceMeters : null}
            locality={street || tag.city}
            tag={tag}
          />
          <View style={styles.line}>
            {tag.rating !== null && <StarRating rating={tag.rating} />}
            <ThemedText
              color="fgSecondary"
              numberOfLines={1}
              style={styles.ratingCaption}
              variant="captionLarge"
            >
              {joinMetadata([
                tag.rating === null && 'Not rated',
                tag.saveCount > 0 && formatSaveCount(tag.saveCount),
              ])}
            </ThemedText>
          </View>
          {hasBadges && (
            <View style={[styles.line, styles.badges]}>
              {hasLabelBadges ? (
                <LabelBadges
                  labels={tag.labels}
                  reservedWidth={thumbnailSize + CARD_SPACING_WIDTH}
                />
              ) : (
                <StatusBadges tag={tag} />
              )}
            </View>
          )}
        </View>
      </ScalePressable>
      <BookmarkButton
        isSaved={isSaved}
        onPress={() => openSaveToList(tag)}
        style={styles.bookmark}
        tagTitle={tag.title}
      />
    </View>
  );
}

function StatusBadges({ tag }: { tag: DisplayTagSummary }) {
  const secondAppearance =
    tag.syncState === 'synced'
      ? VISIBILITY_APPEARANCE[tag.visibility]
      : SYNC_STATE_APPEARANCE[tag.syncState];
  return (
    <>
      <MetadataBadge {...VISIT_STATUS_APPEARANCE[tag.visitStatus]} />
      <MetadataBadge {...secondAppearance} />
    </>
  );
}

const buildStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.space12, padding: spacing.space8 },
    rankBadge: {
      backgroundColor: colors.accentFill,
      borderRadius: radii.radiusFull,
      left: 6,
      paddingHorizontal: spacing.space8,
      paddingVertical: 3,
      position: 'absolute',
      top: 6,
    },
    details: { flex: 1, gap: 3, justifyContent: 'center' },
    titleBesideBookmark: { marginRight: 28 },
    line: { alignItems: 'center', flexDirection: 'row', gap: 6, minHeight: 18 },
    ratingCaption: { flexShrink: 1 },
    badges: { marginTop: 3 },
    bookmark: { position: 'absolute', right: 0, top: 0 },
  });
