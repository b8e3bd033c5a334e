import NativeGeolocation from '@react-native-community/geolocation';
import { checkMultiple, PERMISSIONS, requestMultiple } from 'react-native-permissions';
import { createGeolocation } from '../../src/native/geolocation';
import { PermissionDeniedError, PositionUnavailableError } from '../../src/services/errors';
import { CHICAGO_CENTER, MILAN_CENTER } from '../fakes/places';
import { runTestsAs } from './platforms';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const WATCH_ID = 1000;
const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
const watchPosition = NativeGeolocation.watchPosition as jest.Mock;

function setStatuses(permissionCall: unknown, status: string) {
  (permissionCall as jest.Mock).mockImplementation(async (permissions: string[]) =>
    Object.fromEntries(permissions.map(permission => [permission, status])),
  );
}

async function sendPosition({ lat, lng } = MILAN_CENTER, timestamp = Date.now()) {
  await jest.advanceTimersByTimeAsync(0);
  const [onPosition] = watchPosition.mock.lastCall;
  onPosition({ coords: { latitude: lat, longitude: lng }, timestamp });
}

async function sendProviderError() {
  await jest.advanceTimersByTimeAsync(0);
  const [, onError] = watchPosition.mock.lastCall;
  onError({ code: 2, message: 'Location not available (FusedLocationProvider).' });
}

beforeEach(() => {
  jest.clearAllMocks();
  watchPosition.mockReturnValue(WATCH_ID);
  setStatuses(checkMultiple, 'granted');
});

describe.each([
  ['ios', [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]],
  ['android', [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]],
] as const)('on %s', (platformName, expectedPermissions) => {
  runTestsAs(platformName);

  test('hasPermission shows no prompt', async () => {
    setStatuses(checkMultiple, 'denied');

    expect(await createGeolocation().hasPermission()).toBe(false);
    expect(requestMultiple).not.toHaveBeenCalled();
  });

  test('a missing permission is requested before the position is read', async () => {
    setStatuses(checkMultiple, 'denied');
    setStatuses(requestMultiple, 'granted');

    const position = createGeolocation().getCurrentPosition();
    await sendPosition();

    expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
    expect(await position).toEqual(MILAN_CENTER);
  });

  test.each(['denied', 'blocked', 'unavailable'])('the status %s is a denial', async status => {
    setStatuses(checkMultiple, status);
    setStatuses(requestMultiple, status);

    await expect(createGeolocation().getCurrentPosition()).rejects.toThrow(PermissionDeniedError);
  });

  test('the watch stops after the first position', async () => {
    void createGeolocation().getCurrentPosition();

    await sendPosition();

    expect(NativeGeolocation.clearWatch).toHaveBeenCalledWith(WATCH_ID);
  });

  test('a position that follows a provider error is returned', async () => {
    const position = createGeolocation().getCurrentPosition();

    await sendProviderError();
    await sendPosition();

    expect(await position).toEqual(MILAN_CENTER);
  });

  test('the watch fails after 10 seconds without a position', async () => {
    const result = createGeolocation()
      .getCurrentPosition()
      .catch(error => error);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(await result).toBeInstanceOf(PositionUnavailableError);
    expect(NativeGeolocation.clearWatch).toHaveBeenCalledWith(WATCH_ID);
  });

  test('concurrent calls share one watch', async () => {
    const geolocation = createGeolocation();

    const positions = [geolocation.getCurrentPosition(), geolocation.getCurrentPosition()];
    await sendPosition();

    expect(await Promise.all(positions)).toEqual([MILAN_CENTER, MILAN_CENTER]);
    expect(watchPosition).toHaveBeenCalledTimes(1);
  });
});

describe('on ios only', () => {
  runTestsAs('ios');

  test('a cached position from an hour ago is skipped', async () => {
    const position = createGeolocation().getCurrentPosition();

    await sendPosition(CHICAGO_CENTER, Date.now() - 3_600_000);
    await sendPosition(MILAN_CENTER);

    expect(await position).toEqual(MILAN_CENTER);
  });
});

describe('on android only', () => {
  runTestsAs('android');

  test('the approximate location alone counts as permission', async () => {
    (checkMultiple as jest.Mock).mockResolvedValue({
      [ACCESS_FINE_LOCATION]: 'denied',
      [ACCESS_COARSE_LOCATION]: 'granted',
    });

    expect(await createGeolocation().hasPermission()).toBe(true);
  });
});
