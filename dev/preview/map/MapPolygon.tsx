import { useCallback, useSyncExternalStore } from 'react';
import { createPortal } from 'react-dom';
import type { MapPolygonProps } from '../../../src/services/map';
import { useParentMap } from './MapContext';

/** Drawn as SVG and not as a style layer, so that browser tests can locate it. */
export function MapPolygon({ vertices, fillColor, strokeColor, strokeWidth }: MapPolygonProps) {
  const map = useParentMap();
  const subscribeToCamera = useCallback(
    (listener: () => void) => {
      const subscription = map.on('move', listener);
      return () => subscription.unsubscribe();
    },
    [map],
  );

  const points = useSyncExternalStore(subscribeToCamera, () => {
    // Each vertex takes the copy of the world that is nearest to the previous vertex.
    let previousLng = map.getCenter().lng;
    const projectedVertices = vertices.map(({ lat, lng }) => {
      previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
      return map.project([previousLng, lat]);
    });
    return projectedVertices.map(({ x, y }) => `${x},${y}`).join(' ');
  });

  return createPortal(
    <svg className="map-overlay">
      <polygon
        data-testid="map-polygon"
        points={points}
        fill={fillColor}
        stroke={strokeColor}
        strokeWidth={strokeWidth}
      />
    </svg>,
    map.getCanvasContainer(),
  );
}
