import type NativeMapView from 'react-native-maps';
import type { Bbox, Coordinates, Viewport } from '../../domain/geometry';
import type { MapCamera, MapPadding } from '../../services/map';
import {
  type CameraPosition,
  compensateForPadding,
  computeFittingCamera,
  computeViewport,
  type MapSize,
  subtractPadding,
  toLatLng,
} from './camera';

interface ReadyMap {
  view: NativeMapView;
  size: MapSize;
  padding: MapPadding;
}

interface CameraMove {
  target: { bbox: Bbox } | { center: Coordinates };
  durationMs: number;
}

/** Moves and reads the native camera. A move that is requested before the map is ready waits. */
export class CameraController implements MapCamera {
  private map: ReadyMap | null = null;
  private unfinishedMove: CameraMove | null = null;
  /** Null while the camera moves. */
  private idleCamera: CameraPosition | null = null;

  fitBbox(bbox: Bbox, durationMs: number): void {
    this.startMove({ target: { bbox }, durationMs });
  }

  moveCenter(center: Coordinates, durationMs: number): void {
    this.startMove({ target: { center }, durationMs });
  }

  /** Call when the map is ready, and after each change of its size or padding. */
  updateMap(map: ReadyMap): void {
    const previousPadding = this.map?.padding;
    this.map = map;
    // The library moves the camera when it applies a padding, which also cancels an animation.
    if (this.unfinishedMove !== null) {
      this.startMove(this.unfinishedMove);
    } else if (this.idleCamera !== null && previousPadding !== undefined) {
      const center = compensateForPadding(this.idleCamera, previousPadding, map.padding);
      this.idleCamera = { ...this.idleCamera, center };
      map.view.setCamera({ center });
    }
  }

  repeatUnfinishedMove(): void {
    if (this.unfinishedMove !== null) {
      this.startMove(this.unfinishedMove);
    }
  }

  recordMoveStart(): void {
    this.idleCamera = null;
  }

  recordMoveEnd(): void {
    if (this.map !== null) {
      this.unfinishedMove = null;
    }
  }

  /** Resolves to null when the native view is not ready, or is already unmounted. */
  async readViewport(): Promise<Viewport | null> {
    const camera = await this.map?.view.getCamera().catch(() => undefined);
    if (this.map === null || camera?.zoom === undefined) {
      return null;
    }
    this.idleCamera = { center: camera.center, zoom: camera.zoom };
    return computeViewport(this.idleCamera, subtractPadding(this.map.size, this.map.padding));
  }

  private startMove(move: CameraMove): void {
    this.unfinishedMove = move;
    if (this.map === null) {
      return;
    }
    const { view, size, padding } = this.map;
    const camera =
      'bbox' in move.target
        ? computeFittingCamera(move.target.bbox, subtractPadding(size, padding))
        : { center: toLatLng(move.target.center) };
    // animateCamera replaces a duration of 0 with 500 ms.
    if (move.durationMs === 0) {
      view.setCamera(camera);
    } else {
      view.animateCamera(camera, { duration: move.durationMs });
    }
  }
}
