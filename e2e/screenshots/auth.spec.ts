import { randomUUID } from 'node:crypto';
import { TEST_PREVIEW_URL } from '../../dev/servers/testServer';
import {
  fillCredentials,
  locateButton,
  requestLink,
  signInWithPassword,
} from '../support/accountActions';
import { expect, test } from '../support/screenshotFixtures';

const EMAIL = 'alex@example.com';
const VERIFY_URL = '**/auth/magic/verify';

function buildErrorResponse(status: number, code: string) {
  return { status, json: { code, message: '', fieldErrors: {} } };
}

test('Sign-in', async ({ openApp, saveScreenshot }) => {
  const device = await openApp();
  const { page } = device;
  await saveScreenshot(page, 'auth-sign-in');

  await signInWithPassword(page, { email: 'alex@example', password: '' });
  await saveScreenshot(page, 'auth-sign-in-invalid');

  await signInWithPassword(page, { email: EMAIL, password: 'another-password' });
  await expect(page.getByText('E-mail or password is incorrect')).toBeVisible();
  await saveScreenshot(page, 'auth-sign-in-incorrect');

  await page.route('**/auth/login', route => route.fulfill(buildErrorResponse(429, 'throttled')));
  await locateButton(page, 'Sign in').click();
  await saveScreenshot(page, 'auth-sign-in-throttled');

  await device.updateSettings({ isOnline: false });
  await locateButton(page, 'Sign in').click();
  await saveScreenshot(page, 'auth-sign-in-offline');

  await device.updateSettings({ isOnline: true });
  await page.route('**/auth/login', () => {});
  await locateButton(page, 'Sign in').click();
  await saveScreenshot(page, 'auth-sign-in-busy');
});

test('expired session', async ({ createUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await createUser() });
  const { page } = device;
  await page.route('**/sync*', route =>
    route.fulfill(buildErrorResponse(401, 'not_authenticated')),
  );
  await device.returnToForeground();
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await saveScreenshot(page, 'auth-session-expired');
});

test('Sign-up', async ({ openApp, saveScreenshot }) => {
  const { page } = await openApp();
  await locateButton(page, 'Create an account').click();
  await saveScreenshot(page, 'auth-sign-up');

  await fillCredentials(page, { email: EMAIL, password: 'harbour-violet-77' });
  await locateButton(page, 'Create account').click();
  await expect(page.getByText('This e-mail already has an account')).toBeVisible();
  await saveScreenshot(page, 'auth-sign-up-taken');
});

test('magic link', async ({ colorScheme, createUser, mailbox, openApp, saveScreenshot }) => {
  const { email } = await createUser({ theme: colorScheme === 'dark' ? 'dark' : 'light' });
  const device = await openApp();
  const { page } = device;
  await requestLink(page, EMAIL);
  await saveScreenshot(page, 'auth-link-sent');

  await device.openLink('pinfolio://magic/expired-token');
  await expect(page.getByText('This link has expired')).toBeVisible();
  await saveScreenshot(page, 'auth-link-expired');

  await requestLink(page, email, 'Send a new link');
  const link = await mailbox.waitForLink(email);
  await device.updateSettings({ isOnline: false });
  await device.openLink(link);
  await saveScreenshot(page, 'auth-link-offline');

  await device.updateSettings({ isOnline: true });
  await page.route(VERIFY_URL, () => {}, { times: 1 });
  await locateButton(page, 'Try again').click();
  await saveScreenshot(page, 'auth-link-signing-in');

  await device.openLink(link);
  await expect(page.getByText('Your e-mail is confirmed')).toBeVisible();
  await saveScreenshot(page, 'auth-password-revoked');

  await device.openLink(await mailbox.waitForLink(EMAIL));
  await expect(page.getByText('Switch accounts?')).toBeVisible();
  await saveScreenshot(page, 'auth-link-other-account');

  await page.route(VERIFY_URL, route =>
    route.fulfill(buildErrorResponse(403, 'account_deactivated')),
  );
  await locateButton(page, 'Switch account').click();
  await saveScreenshot(page, 'auth-link-deactivated');
});

test('forgotten password', async ({ mailbox, createUser, openApp, saveScreenshot }) => {
  const user = await createUser();
  const device = await openApp({ user });
  await device.openTab('Profile');
  await locateButton(device.page, 'Password').click();
  await locateButton(device.page, 'Forgot password?').click();
  await expect(device.page.getByText('Check your e-mail')).toBeVisible();
  await device.openLink(await mailbox.waitForLink(user.email));
  await expect(device.page.getByText('Choose a new password')).toBeVisible();
  await saveScreenshot(device.page, 'auth-password-reset');
});

test('landing page', async ({ page, saveScreenshot }) => {
  await page.goto(`${TEST_PREVIEW_URL}/share/tags/${randomUUID()}`);
  await saveScreenshot(page, 'auth-landing-page');
});
