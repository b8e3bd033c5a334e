export interface Coordinates {
  lat: number;
  lng: number;
}

/** A box in degrees. `minLng > maxLng` means that it crosses the antimeridian. */
export type Bbox = readonly [minLng: number, minLat: number, maxLng: number, maxLat: number];

export interface Viewport {
  bbox: Bbox;
  center: Coordinates;
  /** The Web Mercator zoom level for 256-point tiles: the world is 256 × 2^zoom points wide. */
  zoom: number;
}
