import { selectThemeName } from '../../src/store/deviceSlice';
import { selectSessionStatus, selectSignOutReason } from '../../src/store/sessionSlice';
import { eraseDeletedAccount, signOut } from '../../src/store/sessionThunks';
import { selectOwnTags } from '../../src/store/tagSelectors';
import { setTheme } from '../../src/sync/profileWrites';
import { syncNow } from '../../src/sync/runSync';
import { advanceTime, createSignedInDevice, TestDevice } from '../support/TestDevice';

async function expireSessionWithUnsentTag() {
  const { api, device, user } = await createSignedInDevice();
  await device.addTag({ title: 'Synced tag' });
  api.revokeSessions();
  const unsentTagId = await device.addTag({ title: 'Unsent tag' }, { photoCount: 1 });
  return { api, device, unsentTagId, user };
}

test('a launch offline restores the session and the tags', async () => {
  const { device } = await createSignedInDevice();
  await device.addTag();
  await device.setOnline(false);

  await device.launchApp();

  expect(device.select(selectSessionStatus)).toBe('signedIn');
  expect(device.select(selectOwnTags)).toHaveLength(1);
});

test('a keychain token from an earlier installation is deleted', async () => {
  const device = new TestDevice();
  device.services.tokenStorage.token = device.api.createSession(device.api.addUser()).token;

  await device.launchApp();

  expect(device.select(selectSessionStatus)).toBe('signedOut');
  expect(device.services.tokenStorage.token).toBeNull();
});

describe('after a 401', () => {
  test('the token is deleted and the reason is known', async () => {
    const { device } = await expireSessionWithUnsentTag();

    expect(device.select(selectSignOutReason)).toBe('sessionExpired');
    expect(device.services.tokenStorage.token).toBeNull();
  });

  test('only the unsent records stay on the device', async () => {
    const { device } = await expireSessionWithUnsentTag();

    expect(device.getStoredText()).toContain('Unsent tag');
    expect(device.getStoredText()).not.toContain('Synced tag');
  });

  test('the same user resumes the unsent records and gets the others back', async () => {
    const { api, device, unsentTagId, user } = await expireSessionWithUnsentTag();
    await device.launchApp();

    await device.signIn(user);

    expect(api.tags.get(unsentTagId)?.photos).toHaveLength(1);
    expect(device.select(selectOwnTags).map(tag => tag.syncState)).toEqual(['synced', 'synced']);
  });

  test('another user neither sees nor sends the unsent records', async () => {
    const { api, device, unsentTagId } = await expireSessionWithUnsentTag();

    await device.signIn(api.addUser({ handle: 'giulia' }));

    expect(device.select(selectOwnTags)).toEqual([]);
    expect(api.tags.has(unsentTagId)).toBe(false);
  });

  test("the unsent records outlive another user's session", async () => {
    const { api, device, unsentTagId, user } = await expireSessionWithUnsentTag();
    await device.signIn(api.addUser({ handle: 'giulia' }));
    await device.launchApp();
    await device.dispatch(signOut());

    await device.signIn(user);

    expect(api.tags.get(unsentTagId)?.photos).toHaveLength(1);
  });

  test('an account deletion that caused it still erases everything', async () => {
    const { device, user } = await expireSessionWithUnsentTag();

    await device.dispatch(eraseDeletedAccount());

    expect(device.getStoredText()).not.toContain(user.id);
    expect(device.select(selectSignOutReason)).toBe('accountDeleted');
  });
});

test('a late 401 for an earlier token does not end the new session', async () => {
  const { api, device, user } = await createSignedInDevice();
  const releaseRequests = api.holdRequests('POST /tags');
  await device.addTag();
  api.revokeSessions();
  await device.signIn(user);

  releaseRequests();
  await advanceTime();

  expect(device.select(selectSessionStatus)).toBe('signedIn');
});

test("a late response for one user does not reach the next user's data", async () => {
  const { api, device, user } = await createSignedInDevice();
  api.addTag(user);
  const releaseRequests = api.holdRequests('GET /sync');
  device.store.dispatch(syncNow());
  await advanceTime();
  await device.signIn(api.addUser({ handle: 'giulia' }));

  releaseRequests();
  await advanceTime();

  expect(device.select(selectOwnTags)).toEqual([]);
});

test("sign-out offline erases the user's records, photos, images and token", async () => {
  const { api, device, user } = await createSignedInDevice();
  const { fileStorage, imageCache, tokenStorage } = device.services;
  api.isReachable = false;
  await device.addTag({}, { photoCount: 1 });

  await device.dispatch(signOut());

  expect(device.select(selectOwnTags)).toEqual([]);
  expect(device.getStoredText()).not.toContain(user.id);
  expect(fileStorage.photos.size).toBe(0);
  expect(imageCache.clearCount).toBe(1);
  expect(tokenStorage.token).toBeNull();
});

test('sign-out deletes the last export', async () => {
  const { device } = await createSignedInDevice();
  const { fileStorage } = device.services;
  fileStorage.downloadedFile = {
    uri: 'file:///tmp/tags.csv',
    name: 'tags.csv',
    mimeType: 'text/csv',
  };

  await device.dispatch(signOut());

  expect(fileStorage.downloadedFile).toBeNull();
});

test('sign-out revokes the session on the server', async () => {
  const { api, device } = await createSignedInDevice();

  await device.dispatch(signOut());

  expect(api.userIdByToken.size).toBe(0);
});

test('the theme outlives sign-out and a restart', async () => {
  const { device } = await createSignedInDevice();
  await device.dispatch(setTheme('dark'));
  await device.dispatch(signOut());

  await device.launchApp();

  expect(device.select(selectThemeName)).toBe('dark');
});
