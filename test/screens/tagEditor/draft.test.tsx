import { screen } from '@testing-library/react-native';
import { pressControl } from '../../support/pressControl';
import {
  addLibraryPhotos,
  fillField,
  listServerTags,
  openExistingTagEditor,
  openNewTagEditor,
} from './editorHelpers';

test('closing without changes asks nothing', async () => {
  await openExistingTagEditor();

  await pressControl('Close');

  expect(screen.getByRole('button', { name: 'Directions' })).toBeOnTheScreen();
});

test('Keep editing retains the changes', async () => {
  await openNewTagEditor();
  await fillField('Title', 'Maison Aubert');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Maison Aubert');
});

test('a restart reopens the draft with its text and photos', async () => {
  const { restartApp } = await openNewTagEditor();
  await fillField('Title', 'Maison Aubert');
  await addLibraryPhotos();

  await restartApp();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Maison Aubert');
  expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
});

test('a launch from a share link does not lose the draft', async () => {
  const { restartApp, services } = await openNewTagEditor();
  await fillField('Title', 'Maison Aubert');
  const sharedTag = services.api.addTag(services.api.addUser());
  services.links.initialUrl = `pinfolio://share/tags/${sharedTag.id}`;

  await restartApp();
  await pressControl('Back');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Maison Aubert');
});

test('closing a restored draft asks first', async () => {
  const { restartApp } = await openNewTagEditor();
  await fillField('Title', 'Maison Aubert');
  await restartApp();

  await pressControl('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a restored edit does not revert a newer visibility from another device', async () => {
  const { restartApp, services, tag } = await openExistingTagEditor({ visibility: 'public' });
  await fillField('Note', 'Best at dusk.');
  services.api.tags.set(tag.id, { ...tag, visibility: 'private' });
  await restartApp();

  await pressControl('Save');

  expect(listServerTags(services)).toMatchObject([
    { note: 'Best at dusk.', visibility: 'private' },
  ]);
});

test.each([
  ['Save', ['Save']],
  ['Discard', ['Close', 'Discard']],
])('no draft reopens after %s', async (_description, buttonNames) => {
  const { restartApp } = await openNewTagEditor();
  await fillField('Title', 'Maison Aubert');
  for (const buttonName of buttonNames) {
    await pressControl(buttonName);
  }

  await restartApp();

  expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
});

test("Discard deletes the files of the draft's photos", async () => {
  const { services } = await openNewTagEditor();
  await addLibraryPhotos();

  await pressControl('Close');
  await pressControl('Discard');

  expect(services.fileStorage.photos.size).toBe(0);
});
