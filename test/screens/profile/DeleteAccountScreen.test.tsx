import { act, screen } from '@testing-library/react-native';
import { fillField, renderProfile } from '../../support/accountActions';
import { pressControl } from '../../support/pressControl';

async function renderDeleteAccount(confirmationText = 'DELETE') {
  const app = await renderProfile();
  await pressControl('Delete account');
  fillField('Type DELETE to confirm', confirmationText);
  return app;
}

test.each([
  ['', true],
  ['DELET', true],
  ['DELETE', false],
  ['Delete ', false],
])('with the confirmation "%s", the button is disabled: %s', async (confirmationText, disabled) => {
  await renderDeleteAccount(confirmationText);

  expect(screen.getByRole('button', { name: 'Delete account', disabled })).toBeOnTheScreen();
});

test('the button is disabled offline', async () => {
  const { services } = await renderDeleteAccount();

  act(() => services.connectivity.setOnline(false));

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

test('a deletion ends on Sign-in with a confirmation', async () => {
  await renderDeleteAccount();

  await pressControl('Delete account');

  expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test("a deletion erases the user's data from the device", async () => {
  const { services, user } = await renderDeleteAccount();

  await pressControl('Delete account');

  expect(JSON.stringify([...services.keyValueStorage.values])).not.toContain(user.id);
});

test('a failed deletion is reported and keeps the session', async () => {
  const { services } = await renderDeleteAccount();
  services.api.setError('DELETE /me', { status: 500 });

  await pressControl('Delete account');

  expect(screen.getByText("Couldn't delete your account")).toBeOnTheScreen();
  expect(services.tokenStorage.token).not.toBeNull();
});
