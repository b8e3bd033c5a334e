import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRelativeTime } from '../../domain/formatting';
import type { DisplayTag } from '../../domain/tag';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { MetadataBadge } from '../common/MetadataBadge';
import { ScalePressable } from '../common/ScalePressable';
import { StarRating } from '../common/StarRating';
import { ThemedText } from '../common/ThemedText';
import { VisibilityCaption } from '../common/VisibilityCaption';
import { LabelBadges } from './LabelBadges';
import { TagFeedMedia } from './TagFeedMedia';
import { TagLocationCaption } from './TagLocationCaption';
import { TagOwnerRow } from './TagOwnerRow';
import { buildTagAccessibilityHint } from './tagAccessibility';
import { SYNC_STATE_APPEARANCE } from './tagAppearance';

// The screen margins, plus the bookmark button with its count.
const WIDTH_BESIDE_LABELS = 92;

interface TagFeedCardProps {
  tag: DisplayTag;
  distanceMeters?: number | null;
}

export const TagFeedCard = memo(function TagFeedCardContent({
  tag,
  distanceMeters = null,
}: TagFeedCardProps) {
  const navigation = useNavigation();
  const styles = useThemedStyles(buildStyles);
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <TagOwnerRow
          caption={
            <VisibilityCaption
              prefix={formatRelativeTime(tag.createdAt)}
              visibility={tag.visibility}
            />
          }
          isCurrentUser={false}
          owner={tag.owner}
        />
        {tag.syncState !== 'synced' && (
          <View>
            <MetadataBadge {...SYNC_STATE_APPEARANCE[tag.syncState]} />
          </View>
        )}
      </View>
      <ScalePressable
        accessibilityHint={buildTagAccessibilityHint(tag, distanceMeters)}
        aria-label={tag.title}
        onPress={() => navigation.navigate('TagDetail', { tagId: tag.id })}
      >
        <TagFeedMedia tag={tag} />
        <View style={[styles.heading, !isLargeText && styles.inlineHeading]}>
          <ThemedText
            numberOfLines={isLargeText ? 3 : 2}
            style={styles.title}
            variant="headingMedium"
          >
            {tag.title}
          </ThemedText>
          {tag.rating !== null && (
            <View style={styles.rating}>
              <StarRating rating={tag.rating} size={17} />
            </View>
          )}
        </View>
        <View style={styles.metadata}>
          <TagLocationCaption distanceMeters={distanceMeters} locality={tag.city} tag={tag} />
          {tag.labels.length > 0 && (
            <LabelBadges labels={tag.labels} reservedWidth={WIDTH_BESIDE_LABELS} />
          )}
        </View>
      </ScalePressable>
    </View>
  );
});

const buildStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: {
      gap: spacing.space4,
      paddingBottom: spacing.space12,
      paddingHorizontal: spacing.space16,
      paddingTop: spacing.space8,
    },
    header: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.space8,
      justifyContent: 'space-between',
    },
    heading: { columnGap: spacing.space12, marginTop: spacing.space8 },
    inlineHeading: { flexDirection: 'row', justifyContent: 'space-between' },
    title: { flexShrink: 1 },
    rating: { paddingVertical: 3 },
    metadata: { gap: spacing.space8, marginRight: 56, marginTop: 2 },
  });
