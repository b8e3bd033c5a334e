import { PermissionDeniedError } from '../../../src/services/errors';
import type { PhotoPicker, PhotoResizer, TemporaryPhoto } from '../../../src/services/photos';
import { getDeviceState } from '../deviceState';
import { chooseFiles, readLocalFile } from './files';

const JPEG_QUALITY = 0.85;

async function createTemporaryPhoto(content: Blob): Promise<TemporaryPhoto> {
  const { width, height } = await createImageBitmap(content);
  return { uri: URL.createObjectURL(content), width, height };
}

async function choosePhotos(
  permission: 'camera' | 'photoLibrary',
  maxCount: number,
): Promise<TemporaryPhoto[]> {
  if (!getDeviceState().isPhotoPermissionGranted) {
    throw new PermissionDeniedError(permission);
  }
  const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
  return Promise.all(files.slice(0, maxCount).map(createTemporaryPhoto));
}

export const photoPicker: PhotoPicker = {
  takePhoto: () => choosePhotos('camera', 1),
  pickPhotos: maxCount => choosePhotos('photoLibrary', maxCount),
};

export const photoResizer: PhotoResizer = {
  async resizePhoto(uri, maxEdgePixels) {
    const bitmap = await createImageBitmap(await readLocalFile(uri));
    const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const content = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { uri: URL.createObjectURL(content), width, height };
  },
};
