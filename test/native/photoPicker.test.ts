import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { photoPicker } from '../../src/native/photoPicker';
import { PermissionDeniedError } from '../../src/services/errors';
import { buildTemporaryPhoto } from '../fakes/FakePhotoPicker';
import { PLATFORM_NAMES, runTestsAs } from './platforms';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe.each(PLATFORM_NAMES)('on %s', platformName => {
  runTestsAs(platformName);

  test("the camera's asset becomes a temporary photo", async () => {
    const photo = buildTemporaryPhoto();
    jest.mocked(launchCamera).mockResolvedValue({ assets: [{ ...photo, type: 'image/jpg' }] });

    expect(await photoPicker.takePhoto()).toEqual([photo]);
  });

  test('canceling returns no photos', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

    expect(await photoPicker.pickPhotos(5)).toEqual([]);
  });

  test('the library returns at most maxCount photos', async () => {
    const assets = [buildTemporaryPhoto(), buildTemporaryPhoto(), buildTemporaryPhoto()];
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets });

    expect(await photoPicker.pickPhotos(2)).toEqual(assets.slice(0, 2));
  });

  test('the error code "permission" is a denial', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'permission' });

    await expect(photoPicker.pickPhotos(5)).rejects.toThrow(PermissionDeniedError);
  });

  test('another error code is named in the error', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ errorCode: 'camera_unavailable' });

    await expect(photoPicker.takePhoto()).rejects.toThrow('camera_unavailable');
  });
});

describe('on ios only', () => {
  runTestsAs('ios');

  test('a blocked camera is a denial and does not open', async () => {
    jest.mocked(request).mockResolvedValueOnce('blocked');

    await expect(photoPicker.takePhoto()).rejects.toThrow(PermissionDeniedError);
    expect(launchCamera).not.toHaveBeenCalled();
  });
});

describe('on android only', () => {
  runTestsAs('android');

  test('the camera opens without a permission request', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });

    await photoPicker.takePhoto();

    expect(request).not.toHaveBeenCalled();
  });
});
