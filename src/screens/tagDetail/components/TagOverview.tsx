import { StyleSheet, View } from 'react-native';
import { MetadataBadge } from '../../../components/common/MetadataBadge';
import { StarRating } from '../../../components/common/StarRating';
import { StatusBanner } from '../../../components/common/StatusBanner';
import { ThemedText } from '../../../components/common/ThemedText';
import {
  CATEGORY_APPEARANCE,
  SYNC_STATE_APPEARANCE,
  VISIBILITY_APPEARANCE,
  VISIT_STATUS_APPEARANCE,
} from '../../../components/tags/tagAppearance';
import { formatDistance } from '../../../domain/distance';
import { formatSaveCount, joinMetadata } from '../../../domain/formatting';
import { SYNC_FAILURE_MESSAGES } from '../../../domain/syncFailure';
import type { DisplayTag } from '../../../domain/tag';
import { getSubcategoryLabel } from '../../../domain/taxonomy';
import { useDistanceMeters } from '../../../hooks/useDistanceMeters';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSyncFailureReason } from '../../../store/queueSelectors';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { syncNow } from '../../../sync/runSync';

interface TagOverviewProps {
  tag: DisplayTag;
}

export function TagOverview({ tag }: TagOverviewProps) {
  const dispatch = useAppDispatch();
  const styles = useThemedStyles(buildStyles);
  const distanceMeters = useDistanceMeters(tag);
  const failureReason = useAppSelector(state => selectSyncFailureReason(state, tag.id));
  const categoryAppearance = CATEGORY_APPEARANCE[tag.category];

  return (
    <View style={styles.overview}>
      <View style={styles.heading}>
        <ThemedText role="heading" variant="headingLarge">
          {tag.title}
        </ThemedText>
        <View style={styles.row}>
          {tag.rating !== null && <StarRating rating={tag.rating} size={19} />}
          <ThemedText color="fgSecondary" variant="captionLarge">
            {joinMetadata([
              tag.rating === null && 'Not rated',
              formatSaveCount(tag.saveCount),
              distanceMeters !== null && `${formatDistance(distanceMeters)} away`,
            ])}
          </ThemedText>
        </View>
      </View>
      <View style={styles.row}>
        <MetadataBadge
          {...categoryAppearance}
          label={joinMetadata([
            categoryAppearance.label,
            tag.subcategory && getSubcategoryLabel(tag.category, tag.subcategory),
          ])}
        />
        <MetadataBadge {...VISIT_STATUS_APPEARANCE[tag.visitStatus]} />
        <MetadataBadge {...VISIBILITY_APPEARANCE[tag.visibility]} />
        {tag.syncState !== 'synced' && <MetadataBadge {...SYNC_STATE_APPEARANCE[tag.syncState]} />}
      </View>
      {failureReason && (
        <StatusBanner
          action={{ label: 'Retry', onPress: () => void dispatch(syncNow()) }}
          hue="danger"
          icon="cloud-alert"
          message={SYNC_FAILURE_MESSAGES[failureReason]}
          title="This tag couldn't sync"
        />
      )}
    </View>
  );
}

const buildStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    overview: { gap: 10 },
    heading: { gap: spacing.space4 },
    row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  });
