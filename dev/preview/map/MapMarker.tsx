import { Marker } from 'maplibre-gl';
import { useLayoutEffect, useMemo } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import type { MapMarkerProps } from '../../../src/services/map';
import { useParentMap } from './MapContext';

export function MapMarker(props: MapMarkerProps) {
  const { position, width, height, anchor, zIndex = 0, accessibilityLabel, onPress } = props;
  const map = useParentMap();
  const marker = useMemo(
    () => new Marker({ element: document.createElement('div'), anchor }),
    [anchor],
  );

  useLayoutEffect(() => {
    marker.setLngLat([position.lng, position.lat]).addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, marker, position.lat, position.lng]);

  useLayoutEffect(() => {
    const element = marker.getElement();
    element.role = onPress ? 'button' : 'img';
    element.ariaLabel = accessibilityLabel;
    element.style.zIndex = String(zIndex);
    element.onclick = () => onPress?.();
  }, [marker, accessibilityLabel, zIndex, onPress]);

  return createPortal(<View style={{ width, height }}>{props.children}</View>, marker.getElement());
}
