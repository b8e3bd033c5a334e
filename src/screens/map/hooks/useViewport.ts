import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { buildNeighborhoodBbox } from '../../../domain/camera';
import { type Bbox, getBboxCenter, type Viewport, WORLD_BBOX } from '../../../domain/geometry';
import { buildMarkerRegion, type MarkerRegion } from '../../../domain/markerRegion';
import { saveLastViewedBbox, selectLastViewedBbox } from '../../../store/browsingHistory';
import { useAppStore } from '../../../store/hooks';
import type { RootState } from '../../../store/storeTypes';
import { selectOwnTags } from '../../../store/tagSelectors';

interface CameraState {
  viewport: Viewport;
  /** Null until the map is ready. Keeps its identity while the camera stays in the same region. */
  region: MarkerRegion | null;
}

export interface ViewportState extends CameraState {
  initialBbox: Bbox;
  handleViewportChange: (viewport: Viewport) => void;
}

function selectInitialBbox(state: RootState): Bbox {
  const ownTags = selectOwnTags(state);
  const [newestTag] = ownTags;
  return (
    selectLastViewedBbox(state) ??
    (newestTag ? buildNeighborhoodBbox(newestTag, ownTags) : WORLD_BBOX)
  );
}

/** Tracks the area that the map shows, and stores it as the last viewed area. */
export function useViewport(): ViewportState {
  const store = useAppStore();
  const [initialBbox] = useState(() => selectInitialBbox(store.getState()));
  const [cameraState, setCameraState] = useState<CameraState>({
    viewport: { bbox: initialBbox, center: getBboxCenter(initialBbox), zoom: 0 },
    region: null,
  });

  const handleViewportChange = useCallback(
    (viewport: Viewport) => {
      const region = buildMarkerRegion(viewport);
      setCameraState(({ region: previous }) => {
        const isSameRegion =
          previous?.zoom === region.zoom && shallowEqual(previous.bbox, region.bbox);
        return { viewport, region: isSameRegion ? previous : region };
      });
      store.dispatch(saveLastViewedBbox(viewport.bbox));
    },
    [store],
  );

  return { ...cameraState, initialBbox, handleViewportChange };
}
