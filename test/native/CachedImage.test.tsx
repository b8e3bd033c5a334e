import FastImage from '@d11/react-native-fast-image';
import { render, screen } from '@testing-library/react-native';
import { CachedImage, imageCache } from '../../src/native/CachedImage';

jest.mock('@d11/react-native-fast-image', () => {
  const { Image } = jest.requireActual('react-native');
  const caches = { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() };
  return Object.assign((props: object) => <Image {...props} />, caches);
});

test('the image is requested with its headers', () => {
  const source = {
    uri: 'https://pinfolio.example/photos/1',
    headers: { Authorization: 'Bearer a' },
  };

  render(<CachedImage {...source} resizeMode="cover" accessibilityLabel="Pizza" />);

  expect(screen.getByRole('image', { name: 'Pizza' })).toHaveProp('source', source);
});

test('clearImages empties the memory cache and the disk cache', async () => {
  await imageCache.clearImages();

  expect(FastImage.clearMemoryCache).toHaveBeenCalled();
  expect(FastImage.clearDiskCache).toHaveBeenCalled();
});
