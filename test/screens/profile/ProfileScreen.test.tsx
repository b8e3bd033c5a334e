import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/createFakeServices';
import { createUnsentChange, renderProfile } from '../../support/accountActions';
import { pressControl } from '../../support/pressControl';

test('the card splits the places into Been and Want to go', async () => {
  const services = createFakeServices();
  const user = services.api.addUser();
  for (const visitStatus of ['visited', 'visited', 'planned'] as const) {
    services.api.addTag(user, { visitStatus });
  }

  await renderProfile({ services, user });

  expect(screen.getByLabelText('Places: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Been: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Want to go: 1')).toBeOnTheScreen();
});

test('a count of one has a singular label', async () => {
  const services = createFakeServices();
  const user = services.api.addUser();
  services.api.addTag(user);

  await renderProfile({ services, user });

  expect(screen.getByLabelText('Country: 1')).toBeOnTheScreen();
});

test('a new account shows zeros and no bar', async () => {
  await renderProfile();

  expect(screen.getByLabelText('Places: 0')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Been: 0')).not.toBeOnTheScreen();
});

test('the theme also applies to native controls', async () => {
  const { services } = await renderProfile();

  await pressControl('Dark', 'radio');

  expect(services.systemAppearance.colorScheme).toBe('dark');
});

test('a theme that was chosen offline survives a restart', async () => {
  const { services, restartApp } = await renderProfile();
  services.api.isReachable = false;
  await pressControl('Dark', 'radio');

  await restartApp();

  await pressControl('Profile', 'tab');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('the default visibility reaches the server', async () => {
  const { services, user } = await renderProfile();
  await pressControl('Default visibility, Private');

  await pressControl('Friends', 'radio');

  expect(services.api.users.get(user.id)?.defaultVisibility).toBe('friends');
});

test('a setting that cannot be stored is reported', async () => {
  const { services } = await renderProfile();
  services.keyValueStorage.writeError = new Error('The disk is full');

  await pressControl('Dark', 'radio');

  expect(screen.getByText("Couldn't save your change")).toBeOnTheScreen();
});

test('signing out without unsent changes needs no confirmation', async () => {
  await renderProfile();

  await pressControl('Sign out');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('signing out with unsent changes', () => {
  async function openSignOutDialog() {
    const { services } = await renderProfile();
    await createUnsentChange(services);
    await pressControl('Sign out');
    return services;
  }

  test('counts the changes that would be lost', async () => {
    await openSignOutDialog();

    expect(screen.getByText('1 change saved only on this phone will be lost.')).toBeOnTheScreen();
  });

  test('keeps the session after "Cancel"', async () => {
    const services = await openSignOutDialog();

    await pressControl('Cancel');

    expect(services.tokenStorage.token).not.toBeNull();
  });

  test('ends the session after the confirmation', async () => {
    const services = await openSignOutDialog();

    await pressControl('Sign out');

    expect(services.tokenStorage.token).toBeNull();
  });
});
