import { addRecentQuery, selectRecentQueries } from '../../src/store/browsingHistory';
import { selectOwnTags } from '../../src/store/tagSelectors';
import { addList } from '../../src/sync/listWrites';
import { buildListFields } from '../factories/lists';
import { FakeApi } from '../fakes/FakeApi';
import { createSignedInDevice } from '../support/TestDevice';

const UNREADABLE_VALUES = [
  ['truncated JSON', '{"schemaVersion":1,"value":{"ki'],
  ['a missing field', '{"schemaVersion":1,"value":{"kind":"tag"}}'],
  ['a later version', '{"schemaVersion":2,"value":{}}'],
];

function createDeviceWithTags(tagCount) {
  const api = new FakeApi();
  const user = api.addUser();
  for (let index = 0; index < tagCount; index += 1) {
    api.addTag(user, { note: 'x'.repeat(1_000) });
  }
  return createSignedInDevice(api, user);
}

async function countKeysWrittenByOneSave(tagCount) {
  const { device } = await createDeviceWithTags(tagCount);
  const writeValues = jest.spyOn(device.services.keyValueStorage, 'writeValues');
  await device.addTag();
  return writeValues.mock.calls.flatMap(([entries]) => Object.keys(entries)).length;
}

test('2,000 tags load from a store that limits a value to 2 MB', async () => {
  const { device } = await createDeviceWithTags(2_000);
  await device.setOnline(false);

  await device.launchApp();

  expect(device.select(selectOwnTags)).toHaveLength(2_000);
});

test.each([0, 500])(
  'saving and syncing a tag beside %i others writes its key twice',
  async tagCount => {
    expect(await countKeysWrittenByOneSave(tagCount)).toBe(2);
  },
);

test('a failed storage write rejects the save and changes nothing', async () => {
  const { api, device } = await createSignedInDevice();
  const listId = await device.dispatch(addList(buildListFields()));
  device.services.keyValueStorage.writeError = new Error('The disk is full');

  const result = device.addTag({}, { listIds: [listId] });

  await expect(result).rejects.toThrow('The disk is full');
  expect(device.select(selectOwnTags)).toEqual([]);
  expect(device.getList(listId)?.syncState).toBe('synced');
  expect(api.getRequests('POST /tags')).toEqual([]);
});

test.each(UNREADABLE_VALUES)(
  'a record with %s is kept while the pull restores its tag',
  async (_name, text) => {
    const { api, device, user } = await createSignedInDevice();
    const tagId = await device.addTag();
    device.services.keyValueStorage.values.set(`users/${user.id}/tags/${tagId}`, text);

    await device.launchApp();

    expect(api.getRequests('GET /sync').at(-1)?.query).toEqual({});
    expect(device.getTag(tagId)).toBeDefined();
    expect([...device.services.keyValueStorage.values.values()]).toContain(text);
  },
);

test('the photo file of an unreadable record is kept', async () => {
  const { device, user } = await createSignedInDevice();
  await device.setOnline(false);
  const tagId = await device.addTag({}, { photoCount: 1 });
  device.services.keyValueStorage.values.set(`users/${user.id}/tags/${tagId}`, '{');

  await device.launchApp();
  await device.launchApp();

  expect(device.services.fileStorage.photos.size).toBe(1);
});

test('the eight latest distinct queries survive a restart', async () => {
  const { device } = await createSignedInDevice();
  for (const query of 'a b c d e f g h i C'.split(' ')) {
    await device.dispatch(addRecentQuery(query));
  }

  await device.launchApp();

  expect(device.select(selectRecentQueries)).toEqual('C i h g f e d b'.split(' '));
});
