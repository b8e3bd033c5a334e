import type { PhotoResizer } from '../../src/services/photos';

export class FakePhotoResizer implements PhotoResizer {
  error: Error | null = null;

  async resizePhoto(uri: string, maxEdgePixels: number) {
    if (this.error) {
      throw this.error;
    }
    return { uri: `${uri}.resized.jpg`, width: maxEdgePixels, height: (maxEdgePixels * 3) / 4 };
  }
}
