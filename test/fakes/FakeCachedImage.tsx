import { Image } from 'react-native';
import type { CachedImageProps } from '../../src/services/photos';

export function FakeCachedImage({ uri, headers, ...imageProps }: CachedImageProps) {
  return (
    <Image
      {...imageProps}
      accessible={imageProps.accessibilityLabel !== undefined}
      role="img"
      source={{ uri, headers }}
      testID="cached-image"
    />
  );
}
