import { fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';
import {
  type Bbox,
  type Coordinates,
  type Viewport,
  wrapLongitude,
} from '../../src/domain/geometry';
import { TILE_SIZE_POINTS } from '../../src/domain/mercator';
import type { MapMarkerProps, MapPolygonProps, MapViewProps } from '../../src/services/map';

const MAP_SIZE = 390;
const MAX_ZOOM = 21;

function buildViewport(bbox: Bbox): Viewport {
  const [minLng, minLat, maxLng, maxLat] = bbox;
  const lngSpan = maxLng - minLng + (minLng > maxLng ? 360 : 0);
  const longestSpan = Math.max(lngSpan, maxLat - minLat);
  return {
    bbox,
    center: { lat: (minLat + maxLat) / 2, lng: wrapLongitude(minLng + lngSpan / 2) },
    zoom: Math.min(MAX_ZOOM, Math.log2((MAP_SIZE / TILE_SIZE_POINTS) * (360 / longestSpan))),
  };
}

function translateViewport(viewport: Viewport, center: Coordinates): Viewport {
  const [minLng, minLat, maxLng, maxLat] = viewport.bbox;
  const latOffset = center.lat - viewport.center.lat;
  const lngOffset = maxLng - minLng === 360 ? 0 : center.lng - viewport.center.lng;
  const bbox: Bbox = [
    wrapLongitude(minLng + lngOffset),
    Math.max(-90, minLat + latOffset),
    wrapLongitude(maxLng + lngOffset),
    Math.min(90, maxLat + latOffset),
  ];
  return { bbox, center, zoom: viewport.zoom };
}

export function FakeMapView({ ref, initialBbox, onViewportChange, ...props }: MapViewProps) {
  const [viewport, setViewport] = useState(() => buildViewport(initialBbox));
  const reportViewport = useEffectEvent((value: Viewport) => onViewportChange?.(value));

  useEffect(() => {
    reportViewport(viewport);
  }, [viewport]);

  useImperativeHandle(
    ref,
    () => ({
      fitBbox: bbox => setViewport(buildViewport(bbox)),
      moveCenter: center => setViewport(previous => translateViewport(previous, center)),
    }),
    [],
  );

  // The functions below read these props from the host view and fire these events on it.
  const hostProps = { ...props, viewport, onMove: setViewport };
  return <View {...hostProps} testID="map" />;
}

export function FakeMapMarker({ accessibilityLabel, onPress, children }: MapMarkerProps) {
  return (
    <Pressable role={onPress ? 'button' : 'img'} aria-label={accessibilityLabel} onPress={onPress}>
      {children}
    </Pressable>
  );
}

export function FakeMapPolygon(props: MapPolygonProps) {
  return <View {...props} testID="map-polygon" />;
}

function getFrontmostMap() {
  const maps = screen.getAllByTestId('map');
  return maps[maps.length - 1];
}

export function pressMap() {
  fireEvent(getFrontmostMap(), 'press');
}

export function longPressMap(position: Coordinates) {
  fireEvent(getFrontmostMap(), 'longPress', position);
}

export function moveMap(bbox: Bbox) {
  fireEvent(getFrontmostMap(), 'move', buildViewport(bbox));
}

export function getMapViewport(): Viewport {
  return getFrontmostMap().props.viewport;
}

export function getMapPolygons(): Coordinates[][] {
  return screen.queryAllByTestId('map-polygon').map(polygon => polygon.props.vertices);
}
