import {
  locateButton,
  locateField,
  requestLink,
  signInWithPassword,
} from '../support/accountActions';
import { expect, test } from '../support/fixtures';

const EMAIL = 'ana@example.com';
const NEW_PASSWORD = 'harbour-violet-77';

test('a link from the mail creates an account and opens Map', async ({ mailbox, openApp }) => {
  const device = await openApp();
  await requestLink(device.page, EMAIL);

  await device.openLink(await mailbox.waitForLink(EMAIL));

  await expect(device.page.getByText('Long-press anywhere to tag your first place')).toBeVisible();
});

test('a used link offers a new one that works', async ({ mailbox, openApp }) => {
  const firstDevice = await openApp();
  await requestLink(firstDevice.page, EMAIL);
  const link = await mailbox.waitForLink(EMAIL);
  await firstDevice.launchApp({ link });
  await expect(firstDevice.page.getByText(`Signed in as ${EMAIL}`)).toBeVisible();

  const secondDevice = await openApp({ link });
  await expect(secondDevice.page.getByText('This link has expired')).toBeVisible();
  await requestLink(secondDevice.page, EMAIL, 'Send a new link');
  await secondDevice.openLink(await mailbox.waitForLink(EMAIL));

  await expect(secondDevice.page.getByText(`Signed in as ${EMAIL}`)).toBeVisible();
});

test('a forgotten password is replaced through a link', async ({
  createUser,
  mailbox,
  openApp,
}) => {
  await createUser({ email: EMAIL });
  const device = await openApp();
  const { page } = device;

  await requestLink(page, EMAIL, 'Forgot password?');
  await device.openLink(await mailbox.waitForLink(EMAIL));
  await locateField(page, 'New password').fill(NEW_PASSWORD);
  await locateButton(page, 'Save password').click();

  await device.openTab('Profile');
  await locateButton(page, 'Sign out').click();
  await signInWithPassword(page, { email: EMAIL, password: NEW_PASSWORD });
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('the first link signs out whoever registered the address', async ({
  createUser,
  mailbox,
  openApp,
}) => {
  const registrantDevice = await openApp({ user: await createUser({ email: EMAIL }) });
  const ownerDevice = await openApp();
  await requestLink(ownerDevice.page, EMAIL);

  await ownerDevice.openLink(await mailbox.waitForLink(EMAIL));

  await expect(ownerDevice.page.getByText('Your e-mail is confirmed')).toBeVisible();
  await registrantDevice.returnToForeground();
  await expect(registrantDevice.page.getByText('Please sign in again')).toBeVisible();
});

test('a link for another account switches only after a confirmation', async ({
  createUser,
  mailbox,
  openApp,
}) => {
  await requestLink((await openApp()).page, EMAIL);
  const device = await openApp({ user: await createUser({ email: 'ben@example.com' }) });
  await device.openTab('Profile');
  await device.openLink(await mailbox.waitForLink(EMAIL));
  await expect(device.page.getByText("You're signed in as ben@example.com")).toBeVisible();

  await locateButton(device.page, 'Switch account').click();

  await expect(device.page.getByText(`Signed in as ${EMAIL}`)).toBeVisible();
  await expect(device.page.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('a share link resumes after a sign-in with a magic link', async ({
  createUser,
  mailbox,
  openApp,
}) => {
  const tag = await (await createUser()).createTag({ title: 'Lula Cafe', visibility: 'public' });
  const device = await openApp({ link: `pinfolio://share/tags/${tag.id}` });
  await requestLink(device.page, EMAIL);

  await device.openLink(await mailbox.waitForLink(EMAIL));

  await expect(device.page.getByRole('heading', { name: 'Lula Cafe' })).toBeVisible();
});
