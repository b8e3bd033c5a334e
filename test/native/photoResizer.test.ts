import { NativeModules } from 'react-native';
import { photoResizer } from '../../src/native/photoResizer';

// Only the native module is replaced, so the library's own code orders the arguments.
jest.mock('react-native', () => ({
  NativeModules: { ImageResizer: { createResizedImage: jest.fn() } },
}));

const { createResizedImage } = NativeModules.ImageResizer;
const RESIZED_PHOTO = { uri: 'file:///cache/1.jpg', width: 1536, height: 2048 };

beforeEach(() => createResizedImage.mockResolvedValue({ ...RESIZED_PHOTO, path: '/cache/1.jpg' }));

test('a photo is scaled down to a JPEG without metadata', async () => {
  await photoResizer.resizePhoto('file:///tmp/1.heic', 2048);

  const [, width, height, format, , mode, onlyScaleDown, , , keepMeta] =
    createResizedImage.mock.lastCall;
  expect({ width, height, format, mode, onlyScaleDown, keepMeta }).toEqual({
    width: 2048,
    height: 2048,
    format: 'JPEG',
    mode: 'contain',
    onlyScaleDown: true,
    keepMeta: false,
  });
});

test('the result describes the new file', async () => {
  expect(await photoResizer.resizePhoto('file:///tmp/1.heic', 2048)).toEqual(RESIZED_PHOTO);
});
