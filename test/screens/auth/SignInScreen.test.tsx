import { fireEvent, screen } from '@testing-library/react-native';
import { FAKE_PASSWORD } from '../../fakes/FakeApiRecords';
import { fillField } from '../../support/accountActions';
import { pressControl } from '../../support/pressControl';
import { flushPromises, renderApp } from '../../support/renderApp';

async function openFilledForm(password = FAKE_PASSWORD) {
  const app = await renderApp({ isSignedIn: false });
  fillField('E-mail', app.user.email);
  fillField('Password', password);
  return app;
}

test('signing in opens Map', async () => {
  await openFilledForm();

  await pressControl('Sign in');

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

test('the return key of the password field signs in', async () => {
  const { services } = await openFilledForm();

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await flushPromises();

  expect(services.tokenStorage.token).not.toBeNull();
});

test('a wrong password shows an error and keeps the fields', async () => {
  const { user } = await openFilledForm('another-password');

  await pressControl('Sign in');

  expect(screen.getByText('E-mail or password is incorrect')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(user.email);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('another-password');
});

test.each(['Sign in', 'E-mail me a magic link', 'Forgot password?'])(
  '"%s" requires a valid address',
  async buttonName => {
    const { services } = await openFilledForm();
    fillField('E-mail', 'alex@example');

    await pressControl(buttonName);

    expect(screen.getByText('Enter a valid e-mail address')).toBeOnTheScreen();
    expect(services.api.getRequests()).toEqual([]);
  },
);

test('the fields are locked while the request is pending', async () => {
  const { services } = await openFilledForm();
  services.api.holdRequests('POST /auth/login');

  await pressControl('Sign in');

  expect(screen.getByLabelText('E-mail')).toHaveProp('readOnly', true);
  expect(screen.getByLabelText('Password')).toHaveProp('readOnly', true);
});

test('an unreachable server is reported as offline', async () => {
  const { services } = await openFilledForm();
  services.api.isReachable = false;

  await pressControl('Sign in');

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('a throttled attempt says to wait', async () => {
  const { services } = await openFilledForm();
  services.api.setError('POST /auth/login', { status: 429, code: 'throttled' });

  await pressControl('Sign in');

  expect(screen.getByText('Please wait a while, then try again.')).toBeOnTheScreen();
});

test('a mail that the server could not send is reported', async () => {
  const { services } = await openFilledForm();
  services.api.setError('POST /auth/magic', { status: 503, code: 'mail_not_sent' });

  await pressControl('E-mail me a magic link');

  expect(screen.getByText("We couldn't send the e-mail")).toBeOnTheScreen();
});

test('"Forgot password?" requests a reset link without a password', async () => {
  const { services, user } = await openFilledForm('');

  await pressControl('Forgot password?');

  const [request] = services.api.getRequests('POST /auth/magic');
  expect(request.body).toEqual({ email: user.email, isPasswordReset: true });
});

test('the eye button reveals the password', async () => {
  await openFilledForm();

  await pressControl('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a revoked session asks to sign in again', async () => {
  const { services, restartApp } = await renderApp();
  services.api.revokeSessions();

  await restartApp();

  expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
});
