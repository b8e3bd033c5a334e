import FastImage, { type FastImageProps } from '@d11/react-native-fast-image';
import type { CachedImageProps, ImageCache } from '../services/photos';

export function CachedImage({ uri, headers, style, ...imageProps }: CachedImageProps) {
  return (
    <FastImage
      {...imageProps}
      source={{ uri, headers }}
      style={style as FastImageProps['style']}
      accessible={imageProps.accessibilityLabel !== undefined}
      accessibilityRole="image"
    />
  );
}

export const imageCache: ImageCache = {
  async clearImages() {
    await Promise.all([FastImage.clearMemoryCache(), FastImage.clearDiskCache()]);
  },
};
