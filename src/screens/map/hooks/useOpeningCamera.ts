import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { buildNeighborhoodBbox } from '../../../domain/camera';
import { type Bbox, isInsideBbox, WORLD_BBOX } from '../../../domain/geometry';
import { useLastKnownPosition } from '../../../hooks/useLastKnownPosition';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import { selectIsFirstPullPending } from '../../../store/queueSelectors';
import { selectHasOwnTags, selectOwnTags } from '../../../store/tagSelectors';
import type { ViewportState } from './useViewport';

/** The map opens on the world at or below this zoom level, which is Android's minimum. */
const MAX_WORLD_ZOOM = 3;

/**
 * Moves the camera to the user's tags when the first of them arrive on this device, by sign-in or
 * by import. A user without tags or a last viewed area starts at the device's position.
 */
export function useOpeningCamera(
  { initialBbox, viewport, region }: ViewportState,
  fitBbox: (bbox: Bbox) => void,
): void {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const devicePosition = useLastKnownPosition();
  const hasOwnTags = useAppSelector(selectHasOwnTags);
  const isFirstPullPending = useAppSelector(selectIsFirstPullPending);
  const canMoveCamera = isFocused && region !== null && !isFirstPullPending;
  const hasShownTagsRef = useRef(hasOwnTags);
  const hasShownPositionRef = useRef(initialBbox !== WORLD_BBOX);

  const moveCamera = useEffectEvent(() => {
    const isWorldInView = viewport.zoom <= MAX_WORLD_ZOOM;
    const ownTags = selectOwnTags(store.getState());
    const [newestTag] = ownTags;
    if (newestTag && !hasShownTagsRef.current) {
      hasShownTagsRef.current = true;
      if (isWorldInView || !ownTags.some(tag => isInsideBbox(tag, viewport.bbox))) {
        fitBbox(buildNeighborhoodBbox(newestTag, ownTags));
      }
    } else if (!newestTag && devicePosition && !hasShownPositionRef.current) {
      hasShownPositionRef.current = true;
      if (isWorldInView) {
        fitBbox(buildNeighborhoodBbox(devicePosition));
      }
    }
  });

  useEffect(() => {
    if (canMoveCamera) {
      moveCamera();
    }
  }, [canMoveCamera, hasOwnTags, devicePosition]);
}
