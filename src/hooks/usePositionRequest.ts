import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { Coordinates } from '../domain/geometry';
import { useServices } from '../services/ServicesContext';
import { PermissionDeniedError } from '../services/errors';
import { useDevicePosition } from './DevicePositionProvider';

export interface PositionRequest {
  status: 'idle' | 'locating' | 'permissionDenied' | 'positionUnavailable';
  requestPosition: () => void;
  /** Returns to `idle` and discards the result of a request in progress. */
  cancelRequest: () => void;
}

/**
 * Requests the device position for a user action. A denied request is repeated when the app
 * returns from system Settings with the permission.
 */
export function usePositionRequest(onPosition?: (position: Coordinates) => void): PositionRequest {
  const { appLifecycle, geolocation } = useServices();
  const { locateDevice } = useDevicePosition();
  const [status, setStatus] = useState<PositionRequest['status']>('idle');
  const requestPosition = useCallback(() => setStatus('locating'), []);
  const cancelRequest = useCallback(() => setStatus('idle'), []);

  const reportPosition = useEffectEvent((position: Coordinates) => onPosition?.(position));

  useEffect(() => {
    if (status !== 'locating') {
      return;
    }
    let isCancelled = false;
    locateDevice().then(
      position => {
        if (!isCancelled) {
          setStatus('idle');
          reportPosition(position);
        }
      },
      (error: unknown) => {
        if (!isCancelled) {
          setStatus(
            error instanceof PermissionDeniedError ? 'permissionDenied' : 'positionUnavailable',
          );
        }
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [status, locateDevice]);

  useEffect(() => {
    if (status !== 'permissionDenied') {
      return;
    }
    async function retryIfPermitted() {
      if (await geolocation.hasPermission()) {
        requestPosition();
      }
    }
    return appLifecycle.addForegroundListener(isInForeground => {
      if (isInForeground) {
        void retryIfPermitted();
      }
    });
  }, [status, appLifecycle, geolocation, requestPosition]);

  return { status, requestPosition, cancelRequest };
}
