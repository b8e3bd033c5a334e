import { listFeedTags, setPassword } from '../../src/api/generated';
import type { Device } from '../support/Device';
import { locateButton, locateField, signInWithPassword } from '../support/accountActions';
import { expect, test } from '../support/fixtures';

const NEW_PASSWORD = 'harbour-violet-77';

async function saveTagOffline(device: Device, title: string) {
  await device.updateSettings({ isOnline: false });
  await device.longPressMap();
  await locateField(device.page, 'Title').fill(title);
  await locateButton(device.page, 'Save').click();
  await expect(device.page.getByText('Tag saved')).toBeVisible();
}

test('a tag saved before the session was revoked syncs after signing in again', async ({
  createUser,
  openApp,
}) => {
  const ana = await createUser();
  const { client } = ana;
  const device = await openApp({ user: ana });
  await saveTagOffline(device, 'Lula Cafe');
  await setPassword({ client, body: { currentPassword: ana.password, newPassword: NEW_PASSWORD } });

  await device.updateSettings({ isOnline: true });
  await expect(device.page.getByText('Please sign in again')).toBeVisible();
  await signInWithPassword(device.page, { email: ana.email, password: NEW_PASSWORD });

  await expect
    .poll(async () => (await listFeedTags({ client, query: { segment: 'mine' } })).data.results)
    .toMatchObject([{ title: 'Lula Cafe' }]);
});

test('a second account on the same phone sees nothing of the first', async ({
  createUser,
  openApp,
}) => {
  const ana = await createUser({ displayName: 'Secret Ana' });
  const tag = await ana.createTag({ title: 'Secret synced tag' });
  await ana.createList({ name: 'Secret list' }, [tag]);
  await ana.addFriend(await createUser({ displayName: 'Secret friend' }));
  const device = await openApp({ user: ana });
  const { page } = device;
  const textsByTab = [
    ['Feed', 'Secret synced tag', 'Your places will show up here'],
    ['Lists', 'Secret list', 'No lists yet'],
    ['Friends', 'Secret friend', 'No friends yet'],
    ['Profile', 'Secret Ana', 'Ben Okafor'],
  ] as const;
  for (const [tabName, firstAccountText] of textsByTab) {
    await device.openTab(tabName);
    await expect(page.getByText(firstAccountText).last()).toBeVisible();
  }
  await device.openTab('Map');
  await saveTagOffline(device, 'Secret unsent tag');

  await device.openTab('Profile');
  await locateButton(page, 'Sign out').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(locateButton(page, 'Sign in')).toBeVisible();
  await device.updateSettings({ isOnline: true });
  await signInWithPassword(page, await createUser({ displayName: 'Ben Okafor' }));

  await expect(page.getByText('Long-press anywhere to tag your first place')).toBeVisible();
  for (const [tabName, , secondAccountText] of textsByTab) {
    await device.openTab(tabName);
    await expect(page.getByText(secondAccountText).last()).toBeVisible();
    expect(await page.content()).not.toContain('Secret');
  }
});
