import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/createFakeServices';
import { fillField, renderProfile } from '../../support/accountActions';
import { pressControl } from '../../support/pressControl';

const AVATAR_URL = '/users/1/avatar/2';

async function openEditProfile(userOverrides = {}) {
  const services = createFakeServices();
  const app = await renderProfile({ services, user: services.api.addUser(userOverrides) });
  await pressControl('Edit profile');
  return app;
}

async function choosePhotoAction(name: string) {
  await pressControl('Change photo');
  await pressControl(name, 'menuitem');
}

test('Profile shows the saved name and handle', async () => {
  await openEditProfile();
  fillField('Display name', 'Ana Bell');
  fillField('Handle', 'Ana_Bell');

  await pressControl('Save');

  expect(screen.getByText('Ana Bell')).toBeOnTheScreen();
  expect(screen.getByText('@ana_bell')).toBeOnTheScreen();
});

test('a taken handle is an inline error', async () => {
  const { services } = await openEditProfile();
  const fieldErrors = { handle: [{ code: 'handle_taken', message: '' }] };
  services.api.setError('PATCH /me', { status: 400, fieldErrors });
  fillField('Handle', 'giulia');

  await pressControl('Save');

  expect(screen.getByText('That handle is taken')).toBeOnTheScreen();
});

test('a failed save is reported and keeps the text', async () => {
  const { services } = await openEditProfile();
  services.api.setError('PATCH /me', { status: 500 });
  fillField('Display name', 'Ana Bell');

  await pressControl('Save');

  expect(screen.getByText("Couldn't save your profile")).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ana Bell');
});

test('changes are discarded only after a confirmation', async () => {
  const { user } = await openEditProfile();
  fillField('Display name', 'Ana Bell');

  await pressControl('Back');
  await pressControl('Discard');

  expect(screen.getByText(user.displayName)).toBeOnTheScreen();
});

test('a picked photo becomes the avatar', async () => {
  const { services, user } = await openEditProfile();
  services.api.setResponse('PUT /me/avatar', { ...user, avatarUrl: AVATAR_URL });

  await choosePhotoAction('Choose from library');

  expect(screen.getByTestId('cached-image').props.source.uri).toContain(AVATAR_URL);
});

test('cancelling the picker uploads nothing', async () => {
  const { services } = await openEditProfile();
  services.photoPicker.photos = [];

  await choosePhotoAction('Choose from library');

  expect(services.api.getRequests('PUT /me/avatar')).toEqual([]);
});

test('a denied camera permission offers system Settings', async () => {
  const { services } = await openEditProfile();
  services.photoPicker.isPermissionGranted = false;
  await choosePhotoAction('Take photo');

  await pressControl('Open Settings');

  expect(services.links.settingsOpenCount).toBe(1);
});

test('a file that is no image is reported', async () => {
  const { services } = await openEditProfile();
  services.photoResizer.error = new Error('The file cannot be decoded');

  await choosePhotoAction('Choose from library');

  expect(screen.getByText("Couldn't update your photo")).toBeOnTheScreen();
});

test('the avatar can be removed', async () => {
  const { services, user } = await openEditProfile({ avatarUrl: AVATAR_URL });
  services.api.setResponse('DELETE /me/avatar', { ...user, avatarUrl: null });

  await choosePhotoAction('Remove photo');

  expect(screen.queryByTestId('cached-image')).not.toBeOnTheScreen();
});
