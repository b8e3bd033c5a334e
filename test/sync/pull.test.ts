import { selectThemeName } from '../../src/store/deviceSlice';
import { selectIsFirstPullPending } from '../../src/store/queueSelectors';
import { selectOwnTags } from '../../src/store/tagSelectors';
import { setTheme } from '../../src/sync/profileWrites';
import { syncNow } from '../../src/sync/runSync';
import { removeTag, setTagFields } from '../../src/sync/tagWrites';
import { buildTag } from '../factories/tags';
import { FakeApi } from '../fakes/FakeApi';
import { advanceTime, createSignedInDevice } from '../support/TestDevice';

/** Returns an API whose pull has `pageCount` pages of one tag each. */
function createPagedApi(pageCount, { lostPageNumber = 0 } = {}) {
  const api = new FakeApi();
  const user = api.addUser();
  api.setResponse('GET /sync', ({ query }) => {
    const pageNumber = Number(query.cursor ?? 0) + 1;
    if (pageNumber === lostPageNumber) {
      api.dropNextResponse('GET /sync');
    }
    return {
      tags: [buildTag({ ownerId: user.id })],
      lists: [],
      deletedTagIds: [],
      deletedListIds: [],
      user,
      nextCursor: String(pageNumber),
      hasMore: pageNumber < pageCount,
    };
  });
  return { api, user };
}

test('the first pull reads every page', async () => {
  const { api, user } = createPagedApi(3);

  const { device } = await createSignedInDevice(api, user);

  expect(device.select(selectOwnTags)).toHaveLength(3);
});

test('the pages before a failed one are stored', async () => {
  const { api, user } = createPagedApi(3, { lostPageNumber: 3 });

  const { device } = await createSignedInDevice(api, user);

  expect(device.select(selectOwnTags)).toHaveLength(2);
});

test('the pull resumes from the stored cursor after a restart', async () => {
  const { api, user } = createPagedApi(3);
  const { device } = await createSignedInDevice(api, user);

  await device.launchApp();

  expect(api.getRequests('GET /sync')[3].query).toEqual({ cursor: '3' });
});

test('the first pull is pending only until its first page arrives', async () => {
  const api = new FakeApi();
  const releaseRequests = api.holdRequests('GET /sync');
  const { device } = await createSignedInDevice(api);
  const isPendingBeforePage = device.select(selectIsFirstPullPending);

  releaseRequests();
  await advanceTime();

  expect(isPendingBeforePage).toBe(true);
  expect(device.select(selectIsFirstPullPending)).toBe(false);
});

test('a pull replaces every field except the unsent ones', async () => {
  const { api, device } = await createSignedInDevice();
  const tagId = await device.addTag();
  api.setError('PATCH /tags/:id', { status: 500 });
  await device.dispatch(setTagFields([tagId], { note: 'Unsent' }));
  api.tags.set(tagId, { ...api.tags.get(tagId), note: 'From the tablet', rating: 5 });

  await device.dispatch(syncNow());

  expect(device.getTag(tagId)).toMatchObject({ note: 'Unsent', rating: 5 });
});

test('a pull does not restore a tag whose deletion is unsent', async () => {
  const { api, device } = await createSignedInDevice();
  const tagId = await device.addTag();
  api.setError('DELETE /tags/:id', { status: 500 });
  await device.dispatch(removeTag(tagId));
  api.tags.set(tagId, { ...api.tags.get(tagId), rating: 5 });

  await device.dispatch(syncNow());

  expect(device.getTag(tagId)).toBeUndefined();
});

test("a theme that is chosen on one device reaches the user's other device", async () => {
  const { api, device: phone, user } = await createSignedInDevice();
  const { device: tablet } = await createSignedInDevice(api, user);
  await phone.dispatch(setTheme('dark'));

  await tablet.dispatch(syncNow());

  expect(tablet.select(selectThemeName)).toBe('dark');
});

test("after a pull, edit times follow the server's clock", async () => {
  const api = new FakeApi();
  api.responseHeaders = { date: 'Sun, 01 Mar 2020 12:00:00 GMT' };
  const { device } = await createSignedInDevice(api);

  const tagId = await device.addTag();

  expect(api.tags.get(tagId)?.updatedAt).toBe('2020-03-01T12:00:00.000Z');
});
