import { memo, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DevicePositionMarker } from '../../../components/map/DevicePositionMarker';
import { StatusBarScrim } from '../../../components/map/StatusBarScrim';
import { ThemedMapView } from '../../../components/map/ThemedMapView';
import type { MapCameraControls } from '../../../components/map/useMapCamera';
import { buildExpansionBbox } from '../../../domain/camera';
import { type ClusterIndex, listMarkerPoints, type Marker } from '../../../domain/clustering';
import type { Bbox, Coordinates, Viewport } from '../../../domain/geometry';
import type { SearchArea } from '../../../domain/searchArea';
import type { DisplayTagSummary } from '../../../domain/tag';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { ClusterSheet } from './ClusterSheet';
import { MarkerLayer } from './MarkerLayer';
import { ShadedArea } from './ShadedArea';

// The padding ignores controls that come and go, so that they do not change the viewport.
const TOP_CONTROLS_HEIGHT = 150;
const MIN_BOTTOM_CONTROLS_HEIGHT = { regular: 184, narrow: 148 };

interface MapCanvasProps {
  camera: MapCameraControls;
  initialBbox: Bbox;
  viewport: Viewport;
  markers: Marker<DisplayTagSummary>[];
  index: ClusterIndex<DisplayTagSummary>;
  carouselTags: readonly DisplayTagSummary[];
  selectedTagId: string | null;
  shadedArea: SearchArea | null;
  bottomControlsHeight: number;
  onViewportChange: (viewport: Viewport) => void;
  onPress: () => void;
  onLongPress: (position: Coordinates) => void;
  onTagPress: (tag: DisplayTagSummary) => void;
}

export const MapCanvas = memo(function MapCanvasContent({
  camera,
  viewport,
  markers,
  index,
  carouselTags,
  selectedTagId,
  shadedArea,
  bottomControlsHeight,
  onTagPress,
  ...mapViewProps
}: MapCanvasProps) {
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowWindow();
  const [coLocatedTags, setCoLocatedTags] = useState<DisplayTagSummary[] | null>(null);
  const top = insets.top + TOP_CONTROLS_HEIGHT;
  const bottom = Math.max(
    MIN_BOTTOM_CONTROLS_HEIGHT[isNarrow ? 'narrow' : 'regular'],
    Math.round(bottomControlsHeight),
  );
  const padding = useMemo(() => ({ top, right: 8, bottom, left: 8 }), [top, bottom]);

  function expandCluster(cluster: Marker<DisplayTagSummary>) {
    const clusterTags = listMarkerPoints(index, cluster);
    const expansionBbox = buildExpansionBbox(clusterTags, viewport);
    if (expansionBbox) {
      camera.fitBbox(expansionBbox);
    } else {
      setCoLocatedTags(clusterTags);
    }
  }

  return (
    <>
      <ThemedMapView
        {...mapViewProps}
        ref={camera.cameraRef}
        padding={padding}
        style={StyleSheet.absoluteFill}
        accessibilityLabel="Map"
      >
        {shadedArea && <ShadedArea area={shadedArea} />}
        <DevicePositionMarker />
        <MarkerLayer
          markers={markers}
          center={viewport.center}
          carouselTags={carouselTags}
          selectedTagId={selectedTagId}
          onTagPress={onTagPress}
          onClusterPress={expandCluster}
        />
      </ThemedMapView>
      <StatusBarScrim />
      {coLocatedTags && (
        <ClusterSheet
          tags={coLocatedTags}
          onTagPress={onTagPress}
          onClose={() => setCoLocatedTags(null)}
        />
      )}
    </>
  );
});
