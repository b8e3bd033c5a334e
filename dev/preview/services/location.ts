import { PermissionDeniedError, PositionUnavailableError } from '../../../src/services/errors';
import type { Geolocation } from '../../../src/services/location';
import { getDeviceState, updateDeviceState } from '../deviceState';

export const geolocation: Geolocation = {
  hasPermission: () => Promise.resolve(getDeviceState().locationPermission === 'granted'),
  getCurrentPosition() {
    const { locationPermission, position } = getDeviceState();
    if (locationPermission === 'denied') {
      return Promise.reject(new PermissionDeniedError('location'));
    }
    updateDeviceState({ locationPermission: 'granted' });
    return position === null
      ? Promise.reject(new PositionUnavailableError('the preview has no position'))
      : Promise.resolve(position);
  },
};
