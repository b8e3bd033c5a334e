import type { Coordinates } from '../domain/geometry';

export interface Geolocation {
  /** Never shows the system's permission prompt. */
  hasPermission(): Promise<boolean>;
  /**
   * Shows the system's permission prompt if the user has not answered it. Rejects with
   * PermissionDeniedError, or with PositionUnavailableError after a timeout.
   */
  getCurrentPosition(): Promise<Coordinates>;
}
