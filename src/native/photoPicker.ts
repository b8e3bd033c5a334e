import { Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { PermissionDeniedError } from '../services/errors';
import type { PhotoPicker, TemporaryPhoto } from '../services/photos';

function toTemporaryPhotos(
  { assets = [], errorCode, errorMessage = '' }: ImagePickerResponse,
  permission: 'camera' | 'photoLibrary',
): TemporaryPhoto[] {
  if (errorCode === 'permission') {
    throw new PermissionDeniedError(permission);
  }
  if (errorCode !== undefined) {
    throw new Error(`The image picker failed with errorCode ${errorCode}. ${errorMessage}`);
  }
  return assets.flatMap(({ uri, width = 0, height = 0 }) => (uri ? [{ uri, width, height }] : []));
}

/** Only the iOS camera needs a permission. The other pickers run outside the app's process. */
export const photoPicker: PhotoPicker = {
  async takePhoto() {
    // launchCamera does not check the permission on iOS, and shows a black viewfinder without it.
    if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED) {
      throw new PermissionDeniedError('camera');
    }
    const response = await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' });
    return toTemporaryPhotos(response, 'camera');
  },

  async pickPhotos(maxCount) {
    const response = await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount });
    // Android's fallback for phones without the system photo picker ignores selectionLimit.
    return toTemporaryPhotos(response, 'photoLibrary').slice(0, maxCount);
  },
};
