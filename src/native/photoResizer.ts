import ImageResizer from '@bam.tech/react-native-image-resizer';
import type { PhotoResizer } from '../services/photos';

const JPEG_QUALITY_PERCENT = 85;
// The library applies the file's orientation flag before this rotation.
const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
const KEEPS_METADATA = false;

export const photoResizer: PhotoResizer = {
  async resizePhoto(sourceUri, maxEdgePixels) {
    const { uri, width, height } = await ImageResizer.createResizedImage(
      sourceUri,
      maxEdgePixels,
      maxEdgePixels,
      'JPEG',
      JPEG_QUALITY_PERCENT,
      ROTATION_DEGREES,
      DEFAULT_OUTPUT_DIRECTORY,
      KEEPS_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri, width, height };
  },
};
