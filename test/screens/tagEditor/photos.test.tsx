import { screen } from '@testing-library/react-native';
import { buildPhoto } from '../../factories/tags';
import { buildTemporaryPhoto } from '../../fakes/FakePhotoPicker';
import { pressControl } from '../../support/pressControl';
import { flushPromises } from '../../support/renderApp';
import {
  addLibraryPhotos,
  fillField,
  listServerTags,
  openExistingTagEditor,
  openNewTagEditor,
} from './editorHelpers';

test('the strip holds at most five photos', async () => {
  const { services } = await openExistingTagEditor({ photos: [buildPhoto()] });
  services.photoPicker.photos = Array.from({ length: 7 }, () => buildTemporaryPhoto());

  await addLibraryPhotos();

  expect(screen.getAllByRole('button', { name: /Remove photo/ })).toHaveLength(5);
  expect(screen.queryByRole('button', { name: 'Add photos' })).not.toBeOnTheScreen();
});

test('a denied camera permission offers the system settings', async () => {
  const { services } = await openNewTagEditor();
  services.photoPicker.isPermissionGranted = false;
  await pressControl('Add photos');
  await pressControl('Take photo');

  await pressControl('Open Settings');

  expect(services.links.settingsOpenCount).toBe(1);
});

test('a file that cannot be resized is refused', async () => {
  const { services } = await openNewTagEditor();
  services.photoResizer.error = new Error('The file is not an image');

  await addLibraryPhotos();

  expect(screen.getByText("Couldn't add that photo")).toBeOnTheScreen();
});

test('a removed photo leaves the tag at Save', async () => {
  const photos = [buildPhoto(), buildPhoto()];
  const { services } = await openExistingTagEditor({ photos });

  await pressControl('Remove photo 1');
  await pressControl('Save');

  expect(listServerTags(services)[0].photos).toEqual([photos[1]]);
});

test('a failed upload can be retried from its tile', async () => {
  const { services } = await openExistingTagEditor();
  services.api.setError('POST /photos', { status: 500 });
  await addLibraryPhotos();
  await pressControl('Save');
  await pressControl('Edit');
  services.api.clearResponse('POST /photos');

  await pressControl('Retry uploading photo 1');

  expect(listServerTags(services)[0].photos).toHaveLength(1);
});

describe('Save during a resize', () => {
  async function pressSaveDuringResize() {
    const { services } = await openNewTagEditor();
    let resize;
    services.photoResizer.resizePhoto = () =>
      new Promise((resolve, reject) => (resize = { resolve, reject }));
    await fillField('Title', 'Maison Aubert');
    await addLibraryPhotos();
    await pressControl('Save');
    return { services, resize };
  }

  test('saves the tag with the photo once it is resized', async () => {
    const { services, resize } = await pressSaveDuringResize();

    resize.resolve(buildTemporaryPhoto());
    await flushPromises();

    expect(await screen.findByText('Tag saved')).toBeOnTheScreen();
    expect(listServerTags(services)[0].photos).toHaveLength(1);
  });

  test('saves nothing if the resize fails', async () => {
    const { services, resize } = await pressSaveDuringResize();

    resize.reject(new Error('The file is not an image'));
    await flushPromises();

    expect(await screen.findByText("Couldn't add that photo")).toBeOnTheScreen();
    expect(listServerTags(services)).toEqual([]);
  });
});
