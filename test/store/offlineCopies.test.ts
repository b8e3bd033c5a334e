import { baseApi } from '../../src/api/baseApi';
import { getList, type TagListDetail } from '../../src/api/generated';
import { zTagListDetail } from '../../src/api/generated/zod.gen';
import { signOut } from '../../src/store/sessionThunks';
import { buildUserSummary } from '../factories/users';
import { advanceTime, createSignedInDevice } from '../support/TestDevice';

const { endpoints } = baseApi.injectEndpoints({
  endpoints: build => ({
    getList: build.query<TagListDetail, string>({
      query: listId => ({
        request: client => getList({ client, path: { listId } }),
        offlineKey: `list/${listId}`,
        schema: zTagListDetail,
      }),
    }),
  }),
});

function openList(device, listId) {
  return device.dispatch(
    endpoints.getList.initiate(listId, { forceRefetch: true, subscribe: false }),
  );
}

async function createDeviceWithOpenedList() {
  const { api, device } = await createSignedInDevice();
  const list = api.addList(buildUserSummary(), { name: 'Aperitivo' });
  await openList(device, list.id);
  return { api, device, list };
}

test('an opened list is readable after a restart while the server is unreachable', async () => {
  const { api, device, list } = await createDeviceWithOpenedList();
  api.isReachable = false;
  await device.launchApp();

  const result = await openList(device, list.id);

  expect(result.data?.name).toBe('Aperitivo');
});

test('a 404 deletes the copy', async () => {
  const { api, device, list } = await createDeviceWithOpenedList();
  api.lists.delete(list.id);

  await openList(device, list.id);

  expect(device.getStoredText()).not.toContain('Aperitivo');
});

test('a list that is no longer readable leaves the device without being opened', async () => {
  const { api, device, list } = await createDeviceWithOpenedList();
  api.lists.delete(list.id);

  await device.launchApp();

  expect(device.getStoredText()).not.toContain('Aperitivo');
});

test('the least recently opened copy is deleted beyond 30', async () => {
  const { api, device } = await createDeviceWithOpenedList();
  await advanceTime(1_000);
  for (let index = 0; index < 30; index += 1) {
    await openList(device, api.addList(buildUserSummary(), { name: 'Newer list' }).id);
  }

  await device.launchApp();

  expect(device.getStoredText()).not.toContain('Aperitivo');
  expect(device.getStoredText().match(/Newer list/g)).toHaveLength(30);
});

test('the next user of the device cannot read the copy', async () => {
  const { api, device, list } = await createDeviceWithOpenedList();
  await device.dispatch(signOut());
  await device.signIn(api.addUser({ handle: 'kenji' }));
  api.isReachable = false;

  const result = await openList(device, list.id);

  expect(result.data).toBeUndefined();
});
