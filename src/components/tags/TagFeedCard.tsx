import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DisplayTag } from '../../domain/tag';
import { useDistanceMeters } from '../../hooks/useDistanceMeters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { useAppSelector } from '../../store/hooks';
import { selectIsTagSaved } from '../../store/listSelectors';
import { selectCurrentUserId } from '../../store/profileSelectors';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { MetadataBadge } from '../common/MetadataBadge';
import { ScalePressable } from '../common/ScalePressable';
import { StarRating } from '../common/StarRating';
import { ThemedText } from '../common/ThemedText';
import { VisibilityCaption } from '../common/VisibilityCaption';
import { useSaveToList } from '../lists/SaveToListContext';
import { BookmarkButton } from './BookmarkButton';
import { LabelBadges } from './LabelBadges';
import { TagFeedMedia } from './TagFeedMedia';
import { TagLocationCaption } from './TagLocationCaption';
import { TagOverflowMenu } from './TagOverflowMenu';
import { TagOwnerRow } from './TagOwnerRow';
import { buildTagAccessibilityHint } from './tagAccessibility';
import { SYNC_STATE_APPEARANCE } from './tagAppearance';

// The screen margins, plus the bookmark button with its count.
const WIDTH_BESIDE_LABELS = 92;

interface TagFeedCardProps {
  tag: DisplayTag;
}

export const TagFeedCard = memo(function TagFeedCardContent({ tag }: TagFeedCardProps) {
  const navigation = useNavigation();
  const styles = useThemedStyles(buildStyles);
  const isLargeText = useIsLargeText();
  const distanceMeters = useDistanceMeters(tag);
  const creationTime = useRelativeTime(tag.createdAt);
  const openSaveToList = useSaveToList();
  const isOwnTag = useAppSelector(selectCurrentUserId) === tag.ownerId;
  const isSaved = useAppSelector(state => selectIsTagSaved(state, tag.id));

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <TagOwnerRow
          caption={<VisibilityCaption prefix={creationTime} visibility={tag.visibility} />}
          isCurrentUser={isOwnTag}
          owner={tag.owner}
        />
        {tag.syncState === 'synced' ? (
          <View style={styles.menu}>
            <TagOverflowMenu tag={tag} />
          </View>
        ) : (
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
      <BookmarkButton
        isSaved={isSaved}
        onPress={() => openSaveToList(tag)}
        saveCount={tag.saveCount}
        style={styles.bookmark}
        tagTitle={tag.title}
      />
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
    menu: { marginRight: -10 },
    bookmark: {
      bottom: 2,
      justifyContent: 'flex-end',
      position: 'absolute',
      right: spacing.space16,
    },
    rating: { paddingVertical: 3 },
    metadata: { gap: spacing.space8, marginRight: 56, marginTop: 2, minHeight: 28 },
  });
