import type { ImageCache } from '../../src/services/photos';

export class FakeImageCache implements ImageCache {
  clearCount = 0;

  async clearImages() {
    this.clearCount += 1;
  }
}
