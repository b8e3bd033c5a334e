import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Bbox, Coordinates, Viewport } from '../domain/geometry';

export interface MapPalette {
  land: string;
  localRoad: string;
  mainRoad: string;
  mainRoadStroke: string | null;
  park: string;
  water: string;
  label: string;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapCamera {
  /** Animates the camera so that `bbox` fills the area inside the padding. */
  fitBbox(bbox: Bbox, durationMs: number): void;
  /** Animates `center` to the middle of the area inside the padding, at the current zoom. */
  moveCenter(center: Coordinates, durationMs: number): void;
}

export interface MapViewProps {
  ref?: Ref<MapCamera>;
  /** Fills the area inside the padding on mount. Later values are ignored. */
  initialBbox: Bbox;
  palette: MapPalette;
  /** The edges that controls cover. The provider's logo stays inside it. */
  padding?: MapPadding;
  /** False draws a still map that ignores touches. Defaults to true. */
  isInteractive?: boolean;
  style?: StyleProp<ViewStyle>;
  accessibilityLabel: string;
  /**
   * Called when the map is ready and whenever the camera stops. `viewport` describes the area
   * inside the padding.
   */
  onViewportChange?: (viewport: Viewport) => void;
  onPress?: () => void;
  onLongPress?: (position: Coordinates) => void;
  /** MapMarker and MapPolygon elements. They are mounted once the map is ready. */
  children?: ReactNode;
}

export interface MapMarkerProps {
  position: Coordinates;
  width: number;
  height: number;
  /** The point of the marker that lies on `position`. */
  anchor: 'bottom' | 'center';
  zIndex?: number;
  /**
   * A phone draws a marker from a bitmap of its children, and takes a new bitmap only when this
   * value changes. Include everything that affects the look, such as whether the photo has loaded.
   */
  appearanceKey: string;
  accessibilityLabel: string;
  onPress?: () => void;
  children: ReactNode;
}

export interface MapPolygonProps {
  vertices: Coordinates[];
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

export interface MapComponents {
  MapView: ComponentType<MapViewProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  MapPolygon: ComponentType<MapPolygonProps>;
}
