import { screen } from '@testing-library/react-native';
import { FAKE_PASSWORD } from '../../fakes/FakeApiRecords';
import { createFakeServices } from '../../fakes/createFakeServices';
import {
  createUnsentChange,
  fillField,
  openMagicLink,
  renderProfile,
} from '../../support/accountActions';
import { pressControl } from '../../support/pressControl';
import { renderApp } from '../../support/renderApp';

const EMAIL = 'ana@example.com';
const TOKEN = 'valid-token';
const VERIFY_ROUTE = 'POST /auth/magic/verify';

function createServicesWithLink() {
  const services = createFakeServices();
  services.api.emailByMagicToken.set(TOKEN, EMAIL);
  return services;
}

describe('while signed out', () => {
  function renderSignedOut() {
    return renderApp({ services: createServicesWithLink(), isSignedIn: false });
  }

  test('a link that launches the app signs in', async () => {
    const services = createServicesWithLink();
    services.links.initialUrl = `pinfolio://magic/${TOKEN}`;

    await renderApp({ services, isSignedIn: false });

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
  });

  test('progress is shown during verification', async () => {
    const { services } = await renderSignedOut();
    services.api.holdRequests(VERIFY_ROUTE);

    await openMagicLink(services, TOKEN);

    expect(screen.getByText('Signing you in…')).toBeOnTheScreen();
  });

  test('a link that was opened offline can be retried', async () => {
    const { services } = await renderSignedOut();
    services.api.isReachable = false;
    await openMagicLink(services, TOKEN);
    services.api.isReachable = true;

    await pressControl('Try again');

    expect(screen.getByText(`Signed in as ${EMAIL}`)).toBeOnTheScreen();
  });

  test('an expired reset link is replaced by another reset link', async () => {
    const { services } = await renderSignedOut();
    fillField('E-mail', EMAIL);
    await pressControl('Forgot password?');
    await openMagicLink(services, 'expired-token');

    await pressControl('Send a new link');

    const [, request] = services.api.getRequests('POST /auth/magic');
    expect(request.body).toEqual({ email: EMAIL, isPasswordReset: true });
    expect(screen.getByText('Check your e-mail')).toBeOnTheScreen();
  });

  test('an expired link leads back to Sign-in', async () => {
    const { services } = await renderSignedOut();
    await openMagicLink(services, 'expired-token');

    await pressControl('Back to sign in');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('a deactivated account is explained', async () => {
    const { services } = await renderSignedOut();
    services.api.setError(VERIFY_ROUTE, { status: 403, code: 'account_deactivated' });

    await openMagicLink(services, TOKEN);

    expect(screen.getByText('This account is suspended')).toBeOnTheScreen();
  });

  test.each([
    ['reset', 'Choose a new password'],
    ['revoked', 'Your e-mail is confirmed'],
  ])('the password prompt "%s" shows "%s"', async (passwordPrompt, expectedTitle) => {
    const { services, user } = await renderSignedOut();
    services.api.setResponse(VERIFY_ROUTE, { ...services.api.createSession(user), passwordPrompt });

    await openMagicLink(services, TOKEN);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});

describe('with a link for the signed-in account', () => {
  function renderSignedIn() {
    const services = createServicesWithLink();
    return renderProfile({ services, user: services.api.addUser({ email: EMAIL }) });
  }

  test('the new session replaces the previous one on the server', async () => {
    const { services } = await renderSignedIn();
    const previousToken = services.tokenStorage.token;

    await openMagicLink(services, TOKEN);

    expect(services.tokenStorage.token).not.toBe(previousToken);
    expect([...services.api.userIdByToken.keys()]).toEqual([services.tokenStorage.token]);
  });

  test('an open form keeps its text', async () => {
    const { services } = await renderSignedIn();
    await pressControl('Edit profile');
    fillField('Display name', 'Unsaved name');

    await openMagicLink(services, TOKEN);

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Unsaved name');
  });
});

describe('with a link for another account', () => {
  async function openLinkWithUnsentChange() {
    const app = await renderProfile({ services: createServicesWithLink() });
    const { api } = app.services;
    await createUnsentChange(app.services);
    api.setError(VERIFY_ROUTE, { status: 409, code: 'account_mismatch' });
    await openMagicLink(app.services, TOKEN);
    api.clearResponse(VERIFY_ROUTE);
    return app;
  }

  test('the first verification is restricted to the signed-in address', async () => {
    const { services, user } = await openLinkWithUnsentChange();

    expect(services.api.getRequests(VERIFY_ROUTE)[0].body.expectedEmail).toBe(user.email);
  });

  test('the prompt counts the unsent changes', async () => {
    await openLinkWithUnsentChange();

    expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
  });

  test('"Stay signed in" keeps the account', async () => {
    const { user } = await openLinkWithUnsentChange();

    await pressControl('Stay signed in');

    expect(screen.getByText(`Signed in as ${user.email}`, { exact: false })).toBeOnTheScreen();
  });

  test('"Switch account" signs in to the account of the link', async () => {
    await openLinkWithUnsentChange();

    await pressControl('Switch account');

    expect(screen.getByText(`Signed in as ${EMAIL}`)).toBeOnTheScreen();
  });

  test('unsent changes survive a switch until their user signs back in', async () => {
    const { user } = await openLinkWithUnsentChange();
    await pressControl('Switch account');
    await pressControl('Profile', 'tab');
    await pressControl('Sign out');

    fillField('E-mail', user.email);
    fillField('Password', FAKE_PASSWORD);
    await pressControl('Sign in');

    await pressControl('Profile', 'tab');
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});
