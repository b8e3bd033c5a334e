import { PermissionDeniedError } from '../../src/services/errors';
import type { PhotoPicker, TemporaryPhoto } from '../../src/services/photos';

let photoCount = 0;

export function buildTemporaryPhoto(overrides: Partial<TemporaryPhoto> = {}): TemporaryPhoto {
  photoCount += 1;
  return { uri: `file:///tmp/photo-${photoCount}.heic`, width: 4032, height: 3024, ...overrides };
}

export class FakePhotoPicker implements PhotoPicker {
  isPermissionGranted = true;
  /** What the user selects next. An empty array cancels the picker. */
  photos = [buildTemporaryPhoto()];

  async takePhoto() {
    if (!this.isPermissionGranted) {
      throw new PermissionDeniedError('camera');
    }
    return this.photos.slice(0, 1);
  }

  async pickPhotos(maxCount: number) {
    if (!this.isPermissionGranted) {
      throw new PermissionDeniedError('photoLibrary');
    }
    return this.photos.slice(0, maxCount);
  }
}
