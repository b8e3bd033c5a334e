import { screen } from '@testing-library/react-native';
import { FAKE_PASSWORD } from '../../fakes/FakeApiRecords';
import { createFakeServices } from '../../fakes/createFakeServices';
import { fillField, openMagicLink, renderProfile } from '../../support/accountActions';
import { pressControl } from '../../support/pressControl';

const NEW_PASSWORD = 'harbour-violet-77';
const PASSWORD_ROUTE = 'PUT /me/password';
const INCORRECT_PASSWORD_ERROR = {
  status: 400,
  fieldErrors: { currentPassword: [{ code: 'incorrect_password', message: '' }] },
};

async function openPassword({ hasPassword = true } = {}) {
  const services = createFakeServices();
  const user = services.api.addUser({ hasPassword });
  services.api.setResponse(PASSWORD_ROUTE, { ...user, hasPassword: true });
  const app = await renderProfile({ services, user });
  await pressControl(hasPassword ? 'Password' : 'Password, Not set');
  return app;
}

async function openResetForm() {
  const { services, user } = await openPassword();
  const session = { ...services.api.createSession(user), passwordPrompt: 'reset' };
  services.api.setResponse('POST /auth/magic/verify', session);
  await pressControl('Forgot password?');
  await openMagicLink(services, services.api.getMagicToken(user.email));
  return { services };
}

async function saveNewPassword() {
  fillField('New password', NEW_PASSWORD);
  await pressControl('Save password');
}

test('a change sends both passwords', async () => {
  const { services } = await openPassword();
  fillField('Current password', FAKE_PASSWORD);

  await saveNewPassword();

  const [request] = services.api.getRequests(PASSWORD_ROUTE);
  expect(request.body).toEqual({ currentPassword: FAKE_PASSWORD, newPassword: NEW_PASSWORD });
});

test('a change requires the current password', async () => {
  await openPassword();

  await saveNewPassword();

  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
});

test('a wrong current password is an inline error', async () => {
  const { services } = await openPassword();
  services.api.setError(PASSWORD_ROUTE, INCORRECT_PASSWORD_ERROR);
  fillField('Current password', 'another-password');

  await saveNewPassword();

  expect(screen.getByText("That isn't your current password")).toBeOnTheScreen();
});

test('an account without a password can add one', async () => {
  await openPassword({ hasPassword: false });

  await saveNewPassword();

  expect(screen.getByRole('button', { name: 'Password' })).not.toHaveTextContent(/Not set/);
});

test('a reset link replaces the need for the current password', async () => {
  const { services } = await openResetForm();

  await saveNewPassword();

  expect(services.api.getRequests(PASSWORD_ROUTE)[0].body).toEqual({ newPassword: NEW_PASSWORD });
});

test('an expired reset asks for the current password', async () => {
  const { services } = await openResetForm();
  services.api.setError(PASSWORD_ROUTE, INCORRECT_PASSWORD_ERROR);

  await saveNewPassword();

  expect(screen.getByLabelText('Current password')).toBeOnTheScreen();
});
