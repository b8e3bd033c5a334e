import type { Coordinates } from '../../src/domain/geometry';
import type { Unsubscribe } from '../../src/services/system';

export interface DeviceSettings {
  isOnline: boolean;
  isInForeground: boolean;
  /** An undetermined permission is granted at the first prompt. */
  locationPermission: 'granted' | 'denied' | 'undetermined';
  /** Null means that there is no GPS signal. */
  position: Coordinates | null;
  isPhotoPermissionGranted: boolean;
  /** False omits land and streets, which take seconds to draw without a GPU. */
  hasBaseMap: boolean;
}

/** Something that the app passed to the operating system. */
export interface SystemRequest {
  type: 'shareText' | 'shareFile' | 'openUrl' | 'openSettings';
  value: string;
}

export interface DeviceState extends DeviceSettings {
  systemRequests: SystemRequest[];
}

export const DEVICE_STATE_KEY = 'preview.deviceState';
export const LINK_CHANNEL_NAME = 'preview.links';

export const CHICAGO_CENTER: Coordinates = { lat: 41.8837, lng: -87.6289 };
export const MILAN_CENTER: Coordinates = { lat: 45.4642, lng: 9.19 };

const DEFAULT_STATE: DeviceState = {
  isOnline: true,
  isInForeground: true,
  locationPermission: 'granted',
  position: CHICAGO_CENTER,
  isPhotoPermissionGranted: true,
  hasBaseMap: true,
  systemRequests: [],
};

/** The state is in localStorage, so that the app's iframe and the controls around it share it. */
export function getDeviceState(): DeviceState {
  const storedState = JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}') as object;
  return { ...DEFAULT_STATE, ...storedState };
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify({ ...getDeviceState(), ...changes }));
  // The browser sends this event to every document except the one that wrote.
  window.dispatchEvent(new Event('storage'));
}

export function addDeviceStateListener(listener: () => void): Unsubscribe {
  const eventTypes = ['storage', 'online', 'offline'];
  eventTypes.forEach(type => window.addEventListener(type, listener));
  return () => eventTypes.forEach(type => window.removeEventListener(type, listener));
}

/** Calls `listener` whenever the result of `getFlag` changes. */
export function watchDeviceFlag(
  getFlag: () => boolean,
  listener: (flag: boolean) => void,
): Unsubscribe {
  let flag = getFlag();
  return addDeviceStateListener(() => {
    if (getFlag() !== flag) {
      flag = !flag;
      listener(flag);
    }
  });
}

export function recordSystemRequest(request: SystemRequest): void {
  updateDeviceState({ systemRequests: [...getDeviceState().systemRequests, request] });
}
