import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown, useReducedMotion } from 'react-native-reanimated';
import { FADE_IN } from '../../../components/common/fadeTransitions';
import { MapPill } from '../../../components/map/MapPill';
import { TagCarousel } from '../../../components/map/TagCarousel';
import { TagPreviewCardSkeleton } from '../../../components/tags/TagPreviewCardSkeleton';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { durations, spacing } from '../../../styles/tokens';
import type { MapController } from '../hooks/useMapController';
import { useResultsNotice } from '../hooks/useResultsNotice';
import { getResultAppearance } from '../mapResults';
import { buildResultsHeading } from '../resultsHeading';
import { CreateTagButton } from './CreateTagButton';
import { LongPressHint } from './LongPressHint';
import { ModeChips } from './ModeChips';
import { NoticeCard } from './NoticeCard';
import { StatusPill } from './StatusPill';

const SLIDE_IN = FadeInDown.duration(durations.durationMedium);

interface MapControlsProps {
  controller: MapController;
  onBottomHeightChange: (height: number) => void;
}

/** Everything that floats over the map below the filter chips. */
export function MapControls({ controller, onBottomHeightChange }: MapControlsProps) {
  const { results, selectedTagId, hasFirstTagPrompt, isCarouselHidden, selectTag, openTag } =
    controller;
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const notice = useResultsNotice(controller);
  useAnnouncement(notice?.title);
  const hasTags = results.tags.length > 0;
  const hasSkeleton = !hasTags && results.status === 'loading' && results.mode !== 'browse';

  return (
    <View style={styles.container}>
      <View style={styles.openArea}>
        {hasFirstTagPrompt && <LongPressHint />}
        <StatusPill controller={controller} canReportEmptyArea={!hasFirstTagPrompt} />
      </View>
      <View
        style={styles.bottomControls}
        onLayout={({ nativeEvent }) => onBottomHeightChange(nativeEvent.layout.height)}
      >
        {results.mode !== 'search' && (
          <View style={styles.modeRow}>
            <View style={styles.modeChips}>
              <ModeChips controller={controller} />
            </View>
            <CreateTagButton onPress={controller.createTag} />
          </View>
        )}
        {results.mode === 'search' && hasTags && <MapPill {...buildResultsHeading(results)} />}
        <View>
          <View style={styles.singleCard}>
            {notice && <NoticeCard {...notice} />}
            {hasSkeleton && <TagPreviewCardSkeleton width={windowWidth - 2 * spacing.space16} />}
          </View>
          {hasTags && !notice && !isCarouselHidden && (
            <Animated.View entering={isMotionReduced ? FADE_IN : SLIDE_IN}>
              <TagCarousel
                tags={results.tags}
                getAppearance={index => getResultAppearance(results, index)}
                onEndReached={results.loadMore}
                selectedTagId={selectedTagId}
                onSelect={({ id, lat, lng }) => selectTag({ tagId: id, position: { lat, lng } })}
                onTagPress={openTag}
              />
            </Animated.View>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: spacing.space12,
    paddingBottom: spacing.space12,
    paddingTop: spacing.space8,
    pointerEvents: 'box-none',
  },
  openArea: { flex: 1, pointerEvents: 'box-none' },
  bottomControls: { gap: spacing.space12, pointerEvents: 'box-none' },
  modeRow: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    paddingHorizontal: spacing.space16,
    pointerEvents: 'box-none',
  },
  modeChips: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.space8,
    pointerEvents: 'box-none',
  },
  singleCard: { paddingHorizontal: spacing.space16 },
});
