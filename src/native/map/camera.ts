import type { LatLng } from 'react-native-maps';
import {
  type Bbox,
  type Coordinates,
  normalizeBbox,
  type Viewport,
  wrapLongitude,
} from '../../domain/geometry';
import {
  getWorldSizePoints,
  projectBbox,
  projectPosition,
  TILE_SIZE_POINTS,
  unprojectPoint,
} from '../../domain/mercator';
import type { MapPadding } from '../../services/map';

// The adapter uses only the center and the zoom, which mean the same on both platforms. The
// library's regions differ between them at the antimeridian, and fitToCoordinates has no duration.

const MAX_ZOOM = 20;

/** Google Maps puts `center` in the middle of the area inside the padding. */
export interface CameraPosition {
  center: LatLng;
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: wrapLongitude(lng) };
}

export function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: wrapLongitude(longitude) };
}

export function subtractPadding({ width, height }: MapSize, padding: MapPadding): MapSize {
  return {
    width: Math.max(1, width - padding.left - padding.right),
    height: Math.max(1, height - padding.top - padding.bottom),
  };
}

export function computeFittingCamera(bbox: Bbox, innerSize: MapSize): CameraPosition {
  const { left, top, right, bottom } = projectBbox(bbox);
  const worldSize = Math.min(innerSize.width / (right - left), innerSize.height / (bottom - top));
  return {
    center: toLatLng(unprojectPoint({ x: (left + right) / 2, y: (top + bottom) / 2 })),
    zoom: Math.min(MAX_ZOOM, Math.max(0, Math.log2(worldSize / TILE_SIZE_POINTS))),
  };
}

function unprojectOffset(camera: CameraPosition, offsetX: number, offsetY: number): Coordinates {
  const { x, y } = projectPosition(toCoordinates(camera.center));
  const worldSize = getWorldSizePoints(camera.zoom);
  return unprojectPoint({ x: x + offsetX / worldSize, y: y + offsetY / worldSize });
}

export function computeViewport(camera: CameraPosition, { width, height }: MapSize): Viewport {
  const southWest = unprojectOffset(camera, -width / 2, height / 2);
  const northEast = unprojectOffset(camera, width / 2, -height / 2);
  return {
    bbox: normalizeBbox(southWest.lng, southWest.lat, northEast.lng, northEast.lat),
    center: toCoordinates(camera.center),
    zoom: camera.zoom,
  };
}

/** Returns the center that keeps the map still on the screen when its padding changes. */
export function compensateForPadding(
  camera: CameraPosition,
  previous: MapPadding,
  next: MapPadding,
): LatLng {
  const offsetX = (next.left - previous.left - (next.right - previous.right)) / 2;
  const offsetY = (next.top - previous.top - (next.bottom - previous.bottom)) / 2;
  return toLatLng(unprojectOffset(camera, offsetX, offsetY));
}
