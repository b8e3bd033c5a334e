import { selectOwnTags } from '../../src/store/tagSelectors';
import { RecordNotFoundError } from '../../src/sync/recordEdits';
import { syncNow } from '../../src/sync/runSync';
import { editTag, removeTag, setTagFields } from '../../src/sync/tagWrites';
import { advanceTime, createSignedInDevice } from '../support/TestDevice';

function listPatchedFields(api) {
  return api
    .getRequests('PATCH /tags/:id')
    .map(({ body }) => Object.keys(body).filter(name => name !== 'updatedAt'));
}

test('a tag that is saved offline shows at once as pending', async () => {
  const { device } = await createSignedInDevice();
  await device.setOnline(false);

  const tagId = await device.addTag({ title: 'Old Mill' });

  expect(device.getTag(tagId)).toMatchObject({ title: 'Old Mill', syncState: 'pending' });
});

test('a pending tag survives a restart and syncs on reconnection', async () => {
  const { api, device } = await createSignedInDevice();
  await device.setOnline(false);
  const tagId = await device.addTag({ title: 'Old Mill' });
  await device.launchApp();

  await device.setOnline(true);

  expect(api.tags.get(tagId)?.title).toBe('Old Mill');
  expect(device.getTag(tagId)?.syncState).toBe('synced');
});

test('a retry after a lost response creates no second tag', async () => {
  const { api, device } = await createSignedInDevice();
  api.dropNextResponse('POST /tags');
  const tagId = await device.addTag();

  await advanceTime(5_000);

  expect(api.getRequests('POST /tags').map(request => request.body.id)).toEqual([tagId, tagId]);
  expect(device.select(selectOwnTags)).toHaveLength(1);
});

test('a stale edit of the note does not make a Private tag Public again', async () => {
  const { api, device: phone, user } = await createSignedInDevice();
  const tagId = await phone.addTag({ visibility: 'public' });
  const { device: tablet } = await createSignedInDevice(api, user);
  const staleInput = tablet.getTagInput(tagId);
  await phone.dispatch(setTagFields([tagId], { visibility: 'private' }));

  const input = { ...staleInput, fields: { ...staleInput.fields, note: 'Go early' } };
  await tablet.dispatch(editTag(tagId, staleInput, input));

  expect(api.tags.get(tagId)).toMatchObject({ visibility: 'private', note: 'Go early' });
});

test('saving the editor keeps a change that arrived while it was open', async () => {
  const { api, device } = await createSignedInDevice();
  const tagId = await device.addTag({ visibility: 'public' });
  const initialInput = device.getTagInput(tagId);
  api.tags.set(tagId, { ...api.tags.get(tagId), visibility: 'private' });
  await device.dispatch(syncNow());

  const input = { ...initialInput, fields: { ...initialInput.fields, rating: 4 } };
  await device.dispatch(editTag(tagId, initialInput, input));

  expect(device.getTag(tagId)).toMatchObject({ visibility: 'private', rating: 4 });
});

test('a title of 80 emoji is intact after a restart and on another device', async () => {
  const { api, device, user } = await createSignedInDevice();
  const title = '🍕'.repeat(80);
  const tagId = await device.addTag({ title });
  await device.setOnline(false);

  await device.launchApp();
  const { device: tablet } = await createSignedInDevice(api, user);

  expect(device.getTag(tagId)?.title).toBe(title);
  expect(tablet.getTag(tagId)?.title).toBe(title);
});

test('each edit time is sent in its own request, with only the latest value of a field', async () => {
  const { api, device } = await createSignedInDevice();
  const tagId = await device.addTag();
  await device.setOnline(false);
  await device.dispatch(setTagFields([tagId], { note: 'First', rating: 3 }));
  await device.dispatch(setTagFields([tagId], { note: 'Second' }));

  await device.setOnline(true);

  expect(api.getRequests('PATCH /tags/:id').map(request => request.body)).toEqual([
    { rating: 3, updatedAt: expect.any(String) },
    { note: 'Second', updatedAt: expect.any(String) },
  ]);
});

test.each([
  [{ lat: 10 }, ['lat', 'lng']],
  [{ subcategory: 'park' }, ['subcategory', 'category']],
])('an edit of %j is sent with its paired field', async (fields, expectedNames) => {
  const { api, device } = await createSignedInDevice();
  const tagId = await device.addTag();

  await device.dispatch(setTagFields([tagId], fields));

  expect(listPatchedFields(api)).toEqual([expectedNames]);
});

test('an edit on a device with a slow clock is later than the stored edit', async () => {
  const { api, device, user } = await createSignedInDevice();
  const tag = api.addTag(user, { updatedAt: '2100-01-01T00:00:00.000500Z' });
  await device.dispatch(syncNow());

  await device.dispatch(setTagFields([tag.id], { note: 'Go early' }));

  expect(api.getRequests('PATCH /tags/:id')[0].body.updatedAt).toBe('2100-01-01T00:00:00.001Z');
});

test('a change to Public gets no future time from a clock that was set forward', async () => {
  const { api, device } = await createSignedInDevice();
  const tagId = await device.addTag({ visibility: 'private' });
  api.responseHeaders = { date: 'Sun, 01 Mar 2020 12:00:00 GMT' };

  await device.dispatch(setTagFields([tagId], { visibility: 'public' }));

  expect(api.getRequests('PATCH /tags/:id')[0].body.updatedAt).toBe('2020-03-01T12:00:02.000Z');
});

test('an edit that is made while the previous one is in flight is sent too', async () => {
  const { api, device } = await createSignedInDevice();
  const tagId = await device.addTag();
  const releaseRequests = api.holdRequests('PATCH /tags/:id');
  await device.dispatch(setTagFields([tagId], { note: 'First' }));
  await device.dispatch(setTagFields([tagId], { note: 'Second' }));

  releaseRequests();
  await advanceTime();

  expect(api.tags.get(tagId)?.note).toBe('Second');
});

test('a narrower visibility is sent before earlier edits', async () => {
  const { api, device } = await createSignedInDevice();
  const tagId = await device.addTag({ visibility: 'public' });
  await device.setOnline(false);
  await device.dispatch(setTagFields([tagId], { note: 'The door code is 1234' }));
  await device.dispatch(setTagFields([tagId], { visibility: 'private' }));

  await device.setOnline(true);

  expect(listPatchedFields(api)).toEqual([['visibility'], ['note']]);
});

test('a wider visibility is sent after later edits', async () => {
  const { api, device } = await createSignedInDevice();
  const tagId = await device.addTag({ visibility: 'private', note: 'The door code is 1234' });
  await device.setOnline(false);
  await device.dispatch(setTagFields([tagId], { visibility: 'public' }));
  await device.dispatch(setTagFields([tagId], { note: '' }));

  await device.setOnline(true);

  expect(listPatchedFields(api)).toEqual([['note'], ['visibility']]);
});

test('a tag that turned Private before its first sync is created Private', async () => {
  const { api, device } = await createSignedInDevice();
  await device.setOnline(false);
  const tagId = await device.addTag({ visibility: 'public' });
  await device.dispatch(setTagFields([tagId], { visibility: 'private' }));

  await device.setOnline(true);

  expect(api.getRequests('POST /tags')[0].body.visibility).toBe('private');
});

test('the deletion of a tag with an unacknowledged creation is sent', async () => {
  const { api, device } = await createSignedInDevice();
  api.dropNextResponse('POST /tags');
  const tagId = await device.addTag();

  await device.dispatch(removeTag(tagId));

  expect(api.tags.size).toBe(0);
  expect(device.getTag(tagId)).toBeUndefined();
});

test('a 410 removes the tag with its unsent edits', async () => {
  const { api, device } = await createSignedInDevice();
  const tagId = await device.addTag();
  api.tags.delete(tagId);
  api.setError('PATCH /tags/:id', { status: 410, code: 'record_deleted' });

  await device.dispatch(setTagFields([tagId], { note: 'Go early' }));

  expect(device.getTag(tagId)).toBeUndefined();
});

test('saving the editor rejects after another device deleted the tag', async () => {
  const { api, device } = await createSignedInDevice();
  const tagId = await device.addTag();
  const input = device.getTagInput(tagId);
  api.deleteTag(tagId);
  await device.dispatch(syncNow());

  const result = device.dispatch(editTag(tagId, input, input));

  await expect(result).rejects.toThrow(RecordNotFoundError);
});
