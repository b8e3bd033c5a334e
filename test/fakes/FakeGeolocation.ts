import type { Coordinates } from '../../src/domain/geometry';
import { PermissionDeniedError, PositionUnavailableError } from '../../src/services/errors';
import type { Geolocation } from '../../src/services/location';
import { CHICAGO_CENTER } from './places';

export class FakeGeolocation implements Geolocation {
  /** The user grants an undetermined permission at the first prompt. */
  permission: 'granted' | 'denied' | 'undetermined' = 'granted';
  position: Coordinates | null = CHICAGO_CENTER;

  async hasPermission() {
    return this.permission === 'granted';
  }

  async getCurrentPosition() {
    if (this.permission === 'denied') {
      throw new PermissionDeniedError('location');
    }
    this.permission = 'granted';
    if (this.position === null) {
      throw new PositionUnavailableError('position is null');
    }
    return this.position;
  }
}
