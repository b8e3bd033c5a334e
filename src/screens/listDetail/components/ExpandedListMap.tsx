import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ListWithTags } from '../../../api/listsApi';
import { CircleIconButton } from '../../../components/common/CircleIconButton';
import { DevicePositionMarker } from '../../../components/map/DevicePositionMarker';
import { MapPill } from '../../../components/map/MapPill';
import { StatusBarScrim } from '../../../components/map/StatusBarScrim';
import { TagCarousel } from '../../../components/map/TagCarousel';
import { TagMarker } from '../../../components/map/TagMarker';
import { ThemedMapView } from '../../../components/map/ThemedMapView';
import { useMapCamera } from '../../../components/map/useMapCamera';
import { buildEnclosingBbox, isInsideBbox, type Viewport } from '../../../domain/geometry';
import type { DisplayTagSummary } from '../../../domain/tag';
import { spacing } from '../../../styles/tokens';
import { FloatingToolbar } from './FloatingToolbar';
import { ListMarkers } from './ListMarkers';
import { TOOLBAR_HEIGHT } from './listLayout';

const DEFAULT_CAROUSEL_HEIGHT = 112;
const MIN_CLUSTER_RADIUS_METERS = 20;

export function ExpandedListMap({ list, tags }: ListWithTags) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { cameraRef, fitBbox, moveCenter } = useMapCamera();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [selectedTagId, setSelectedTagId] = useState<string | null>(null);
  const [carouselHeight, setCarouselHeight] = useState(DEFAULT_CAROUSEL_HEIGHT);
  const selectedTag = tags.find(tag => tag.id === selectedTagId);
  const carouselBottom = insets.bottom + spacing.space16;
  const openTag = (tagId: string) => navigation.navigate('TagDetail', { tagId });

  function selectTag(tag: DisplayTagSummary) {
    setSelectedTagId(tag.id);
    if (viewport && !isInsideBbox(tag, viewport.bbox)) {
      moveCenter(tag);
    }
  }

  return (
    <View style={styles.screen}>
      <ThemedMapView
        accessibilityLabel={`Map of ${list.name}`}
        initialBbox={buildEnclosingBbox(tags)}
        onViewportChange={setViewport}
        padding={{
          top: insets.top + TOOLBAR_HEIGHT,
          right: spacing.space16,
          bottom: carouselBottom + carouselHeight,
          left: spacing.space16,
        }}
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
      >
        <DevicePositionMarker />
        {viewport && (
          <ListMarkers
            onClusterPress={clusterTags =>
              fitBbox(buildEnclosingBbox(clusterTags, MIN_CLUSTER_RADIUS_METERS))
            }
            onPinPress={selectTag}
            tags={tags}
            viewport={viewport}
          />
        )}
        {selectedTag && (
          <TagMarker
            canShowPhoto
            isSelected
            key={selectedTag.id}
            onPress={openTag}
            tag={selectedTag}
          />
        )}
      </ThemedMapView>
      <StatusBarScrim />
      <FloatingToolbar center={<MapPill icon="bookmark-multiple" title={list.name} />}>
        <CircleIconButton
          icon="fit-to-screen-outline"
          label="Show all places"
          onPress={() => fitBbox(buildEnclosingBbox(tags))}
          variant="elevated"
        />
      </FloatingToolbar>
      {tags.length > 0 && (
        <View
          onLayout={event => setCarouselHeight(event.nativeEvent.layout.height)}
          style={[styles.carousel, { bottom: carouselBottom }]}
        >
          <TagCarousel
            getAppearance={index => ({ rank: index + 1 })}
            onSelect={selectTag}
            onTagPress={tag => openTag(tag.id)}
            selectedTagId={selectedTagId}
            tags={tags}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  carousel: { position: 'absolute', width: '100%' },
});
