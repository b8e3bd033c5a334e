import { act, screen } from '@testing-library/react-native';
import { fillField, renderProfile } from '../../support/accountActions';
import { pressControl } from '../../support/pressControl';

async function openDeleteAccount(confirmationText = 'DELETE') {
  const app = await renderProfile();
  await pressControl('Delete account');
  fillField('Type DELETE to confirm', confirmationText);
  return app;
}

test.each(['', 'DELET'])('the confirmation "%s" leaves the button disabled', async text => {
  await openDeleteAccount(text);

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

test.each(['DELETE', 'Delete '])('the confirmation "%s" enables the button', async text => {
  await openDeleteAccount(text);

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeEnabled();
});

test('the button is disabled offline', async () => {
  const { services } = await openDeleteAccount();

  act(() => services.connectivity.setOnline(false));

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

test('a deletion ends on Sign-in with a confirmation', async () => {
  await openDeleteAccount();

  await pressControl('Delete account');

  expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test("a deletion erases the user's data from the device", async () => {
  const { services, user } = await openDeleteAccount();

  await pressControl('Delete account');

  expect(JSON.stringify([...services.keyValueStorage.values])).not.toContain(user.id);
});

test('a failed deletion is reported and keeps the session', async () => {
  const { services } = await openDeleteAccount();
  services.api.setError('DELETE /me', { status: 500 });

  await pressControl('Delete account');

  expect(screen.getByText("Couldn't delete your account")).toBeOnTheScreen();
  expect(services.tokenStorage.token).not.toBeNull();
});
