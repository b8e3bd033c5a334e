import { useMemo } from 'react';
import { Polygon } from 'react-native-maps';
import type { MapPolygonProps } from '../../services/map';
import { toLatLng } from './camera';

export function MapPolygon({ vertices, ...appearance }: MapPolygonProps) {
  const coordinates = useMemo(() => vertices.map(toLatLng), [vertices]);
  return <Polygon {...appearance} coordinates={coordinates} tappable={false} />;
}
