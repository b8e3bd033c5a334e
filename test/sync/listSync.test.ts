import { MAX_LIST_TAG_COUNT } from '../../src/domain/list';
import { toDisplayTag } from '../../src/domain/tag';
import { selectOwnListTags } from '../../src/store/listSelectors';
import { selectSyncFailureReason } from '../../src/store/queueSelectors';
import { selectSavedTag } from '../../src/store/tagSelectors';
import { ListFullError } from '../../src/sync/listMembership';
import {
  addList,
  addTagsToList,
  removeList,
  removeTagFromList,
  reorderList,
  setListFields,
  setListsOfTag,
} from '../../src/sync/listWrites';
import { syncNow } from '../../src/sync/runSync';
import { removeTag } from '../../src/sync/tagWrites';
import { buildListFields } from '../factories/lists';
import { buildDisplayTag } from '../factories/tags';
import { buildUserSummary } from '../factories/users';
import { createSignedInDevice } from '../support/TestDevice';

async function createDeviceWithList(fields = {}) {
  const { api, device, user } = await createSignedInDevice();
  const listId = await device.dispatch(addList(buildListFields(fields)));
  const friendTag = toDisplayTag(api.addTag(buildUserSummary(), { title: 'Bar Basso' }));
  return { api, device, friendTag, listId, user };
}

test('two devices that each add a tag offline both show both tags', async () => {
  const { api, device: phone, listId, user } = await createDeviceWithList();
  const { device: tablet } = await createSignedInDevice(api, user);
  await phone.setOnline(false);
  await tablet.setOnline(false);
  const phoneTagId = await phone.addTag({}, { listIds: [listId] });
  const tabletTagId = await tablet.addTag({}, { listIds: [listId] });

  await phone.setOnline(true);
  await tablet.setOnline(true);
  await phone.dispatch(syncNow());

  expect(phone.getList(listId)?.tagIds).toEqual([phoneTagId, tabletTagId]);
  expect(tablet.getList(listId)?.tagIds).toEqual([phoneTagId, tabletTagId]);
});

test('a deleted list stays deleted after a stale edit, and its tags remain', async () => {
  const { api, device: phone, listId, user } = await createDeviceWithList();
  const tagId = await phone.addTag({}, { listIds: [listId] });
  const { device: tablet } = await createSignedInDevice(api, user);
  await phone.dispatch(removeList(listId));
  api.setError('PATCH /lists/:id', { status: 410, code: 'record_deleted' });

  await tablet.dispatch(setListFields(listId, { name: 'Renamed' }));

  expect(tablet.getList(listId)).toBeUndefined();
  expect(tablet.getTag(tagId)).toBeDefined();
});

test('the list form sends only the fields that changed', async () => {
  const { api, device, listId } = await createDeviceWithList({ visibility: 'public' });

  await device.dispatch(
    setListFields(listId, buildListFields({ name: 'Milan', visibility: 'public' })),
  );

  expect(api.getRequests('PATCH /lists/:id')[0].body).toEqual({
    name: 'Milan',
    updatedAt: expect.any(String),
  });
});

test('an order that is set offline survives a restart', async () => {
  const { device, listId } = await createDeviceWithList();
  const firstTagId = await device.addTag({}, { listIds: [listId] });
  const secondTagId = await device.addTag({}, { listIds: [listId] });
  await device.setOnline(false);
  await device.dispatch(reorderList(listId, [secondTagId, firstTagId]));

  await device.launchApp();

  expect(device.getList(listId)?.tagIds).toEqual([secondTagId, firstTagId]);
});

test('the order is sent after the saves that it refers to', async () => {
  const { api, device, friendTag, listId } = await createDeviceWithList();
  const tagId = await device.addTag({}, { listIds: [listId] });
  await device.setOnline(false);
  await device.dispatch(addTagsToList(listId, [friendTag]));
  await device.dispatch(reorderList(listId, [friendTag.id, tagId]));

  await device.setOnline(true);

  const writes = api.getRequests().filter(request => request.method !== 'GET');
  expect(writes.slice(-2).map(request => request.path)).toEqual(['/saves', `/lists/${listId}`]);
});

test('the order of a list that is renamed before its first sync is not older than its creation', async () => {
  const { api, device } = await createSignedInDevice();
  await device.setOnline(false);
  const listId = await device.dispatch(addList(buildListFields()));
  const tagId = await device.addTag({}, { listIds: [listId] });
  await device.dispatch(reorderList(listId, [tagId]));
  await device.dispatch(setListFields(listId, { name: 'Milan' }));

  await device.setOnline(true);

  const orderRequest = api.getRequests('PATCH /lists/:id').find(({ body }) => body.tagIds);
  expect(orderRequest?.body.updatedAt).toBe(api.getRequests('POST /lists')[0].body.updatedAt);
});

test('a save waits for its unsent tag', async () => {
  const { api, device, listId } = await createDeviceWithList();
  api.setError('POST /tags', { status: 500 });

  const tagId = await device.addTag({}, { listIds: [listId] });

  expect(api.getRequests('POST /saves')).toEqual([]);
  expect(device.getList(listId)).toMatchObject({ tagIds: [tagId], syncState: 'pending' });
});

test('the removal of an unacknowledged save names that save', async () => {
  const { api, device, friendTag, listId } = await createDeviceWithList();
  api.dropNextResponse('POST /saves');
  await device.dispatch(addTagsToList(listId, [friendTag]));

  await device.dispatch(removeTagFromList(listId, friendTag.id));

  const saveId = api.getRequests('POST /saves')[0].body.id;
  expect(api.getRequests('DELETE /saves')[0].query).toEqual({
    listId,
    saveId,
    tagId: friendTag.id,
  });
});

test('a save of a tag that is no longer readable is dropped', async () => {
  const { api, device, friendTag, listId } = await createDeviceWithList();
  api.setError('POST /saves', { status: 404 });

  await device.dispatch(addTagsToList(listId, [friendTag]));

  expect(device.getList(listId)).toMatchObject({ tagIds: [], syncState: 'synced' });
});

test('a save into a list that another device filled fails with its reason', async () => {
  const { api, device, friendTag, listId } = await createDeviceWithList();
  api.setError('POST /saves', { status: 400, code: 'list_full' });

  await device.dispatch(addTagsToList(listId, [friendTag]));

  expect(device.select(state => selectSyncFailureReason(state, listId))).toBe('listFull');
});

test('a full list refuses another tag', async () => {
  const { device, friendTag, listId } = await createDeviceWithList();
  await device.setOnline(false);
  const tags = Array.from({ length: MAX_LIST_TAG_COUNT }, () => buildDisplayTag());
  await device.dispatch(addTagsToList(listId, tags));

  const result = device.dispatch(addTagsToList(listId, [friendTag]));

  await expect(result).rejects.toThrow(ListFullError);
});

test('choosing other lists for a tag moves it', async () => {
  const { api, device, friendTag, listId } = await createDeviceWithList();
  const otherListId = await device.dispatch(addList(buildListFields()));
  await device.dispatch(setListsOfTag(friendTag, [listId]));

  await device.dispatch(setListsOfTag(friendTag, [otherListId]));

  expect(api.lists.get(listId)?.tagIds).toEqual([]);
  expect(api.lists.get(otherListId)?.tagIds).toEqual([friendTag.id]);
});

test('a tag that is deleted offline leaves its list and the cover at once', async () => {
  const { device, listId } = await createDeviceWithList();
  const tagId = await device.addTag({}, { listIds: [listId], photoCount: 1 });
  await device.setOnline(false);

  await device.dispatch(removeTag(tagId));

  expect(device.getList(listId)).toMatchObject({ cover: null, tagCount: 0, tagIds: [] });
});

test('a tag that another device saved is readable offline after a restart', async () => {
  const { api, device: phone, friendTag, listId, user } = await createDeviceWithList();
  await phone.dispatch(addTagsToList(listId, [friendTag]));
  const { device: tablet } = await createSignedInDevice(api, user);
  await tablet.setOnline(false);

  await tablet.launchApp();

  expect(tablet.select(state => selectOwnListTags(state, listId))).toEqual([friendTag]);
});

test('a saved tag that is no longer readable leaves the device at the next refresh', async () => {
  const { api, device, friendTag, listId } = await createDeviceWithList();
  await device.dispatch(addTagsToList(listId, [friendTag]));
  api.deleteTag(friendTag.id);

  await device.dispatch(syncNow());

  expect(device.select(state => selectSavedTag(state, friendTag.id))).toBeUndefined();
  expect(device.getStoredText()).not.toContain(friendTag.title);
});
