import NativeGeolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type { Coordinates } from '../domain/geometry';
import { PermissionDeniedError, PositionUnavailableError } from '../services/errors';
import type { Geolocation } from '../services/location';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 15_000;
// Android's default interval is as long as POSITION_TIMEOUT_MS.
const UPDATE_INTERVAL_MS = 1_000;

function listLocationPermissions(): Permission[] {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];
}

/** An Android user can grant the approximate location alone, which is enough. */
function isAnyGranted(statuses: Record<string, PermissionStatus>): boolean {
  return Object.values(statuses).includes(RESULTS.GRANTED);
}

async function hasPermission(): Promise<boolean> {
  return isAnyGranted(await checkMultiple(listLocationPermissions()));
}

async function requestPermission(): Promise<boolean> {
  return isAnyGranted(await requestMultiple(listLocationPermissions()));
}

/**
 * Takes the first position of a watch. With Google Play services, the library's getCurrentPosition
 * ignores its `timeout` option and cannot be canceled.
 */
function readPosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    // A provider reports errors while it is still searching, so only the timeout ends the watch.
    let failureReason = `no position within ${POSITION_TIMEOUT_MS} ms`;
    const timer = setTimeout(() => {
      NativeGeolocation.clearWatch(watchId);
      reject(new PositionUnavailableError(failureReason));
    }, POSITION_TIMEOUT_MS);
    const watchId = NativeGeolocation.watchPosition(
      ({ coords, timestamp }) => {
        // An iOS watch ignores `maximumAge`, and starts with a cached position of any age.
        if (Platform.OS === 'ios' && Date.now() - timestamp > MAX_POSITION_AGE_MS) {
          return;
        }
        clearTimeout(timer);
        NativeGeolocation.clearWatch(watchId);
        resolve({ lat: coords.latitude, lng: coords.longitude });
      },
      error => {
        failureReason = error.message;
      },
      {
        enableHighAccuracy: true,
        distanceFilter: 0,
        interval: UPDATE_INTERVAL_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    );
  });
}

export function createGeolocation(): Geolocation {
  if (Platform.OS === 'android') {
    // The default provider uses GPS alone, which finds no position indoors.
    NativeGeolocation.setRNConfiguration({
      locationProvider: 'playServices',
      skipPermissionRequests: true,
    });
  }
  // Concurrent callers share one watch, because the library can give two watches the same id.
  let pendingPosition: Promise<Coordinates> | null = null;

  return {
    hasPermission,
    async getCurrentPosition() {
      if (!(await hasPermission()) && !(await requestPermission())) {
        throw new PermissionDeniedError('location');
      }
      pendingPosition ??= readPosition().finally(() => {
        pendingPosition = null;
      });
      return pendingPosition;
    },
  };
}
