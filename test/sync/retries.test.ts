import { selectFailedRecords, selectNextRetryAtMs } from '../../src/store/queueSelectors';
import { syncNow } from '../../src/sync/runSync';
import { setTagFields } from '../../src/sync/tagWrites';
import { advanceTime, createSignedInDevice } from '../support/TestDevice';

afterEach(() => jest.clearAllTimers());

async function addTagWithResponseStatus(status) {
  const { api, device } = await createSignedInDevice();
  api.setError('POST /tags', { status });
  const tagId = await device.addTag();
  return { api, device, tagId };
}

/** Returns the delays between the attempts to create a tag during the next `durationSeconds`. */
async function measureRetryDelaysSeconds(api, durationSeconds) {
  const attemptSeconds = [0];
  for (let second = 1; second <= durationSeconds; second += 1) {
    await advanceTime(1_000);
    if (api.getRequests('POST /tags').length > attemptSeconds.length) {
      attemptSeconds.push(second);
    }
  }
  return attemptSeconds.slice(1).map((second, index) => second - attemptSeconds[index]);
}

test.each([
  [400, 'failed'],
  [403, 'failed'],
  [409, 'failed'],
  [500, 'failed'],
  [408, 'pending'],
  [429, 'pending'],
  [502, 'pending'],
  [503, 'pending'],
  [504, 'pending'],
])('status %i leaves the tag %s', async (status, expectedSyncState) => {
  const { device, tagId } = await addTagWithResponseStatus(status);

  expect(device.getTag(tagId)?.syncState).toBe(expectedSyncState);
});

test('a failed tag is retried after 5, 30 and 120 seconds only', async () => {
  const { api } = await addTagWithResponseStatus(400);

  const delaysSeconds = await measureRetryDelaysSeconds(api, 400);

  expect(delaysSeconds).toEqual([5, 30, 120]);
});

test('a pending tag is retried after 5 and 30 seconds, then every 120', async () => {
  const { api } = await addTagWithResponseStatus(503);

  const delaysSeconds = await measureRetryDelaysSeconds(api, 400);

  expect(delaysSeconds).toEqual([5, 30, 120, 120, 120]);
});

test('the store has the failed record and the time of its retry', async () => {
  const { device, tagId } = await addTagWithResponseStatus(500);

  expect(device.select(selectFailedRecords)).toEqual([
    { kind: 'tag', id: tagId, reason: 'serverError' },
  ]);
  expect(device.select(selectNextRetryAtMs)).toBe(Date.now() + 5_000);
});

test('a manual retry sends a tag whose automatic retries are exhausted', async () => {
  const { api, device, tagId } = await addTagWithResponseStatus(400);
  await advanceTime(600_000);
  api.clearResponse('POST /tags');

  await device.dispatch(syncNow());

  expect(device.getTag(tagId)?.syncState).toBe('synced');
});

test('editing a failed tag sends it at once', async () => {
  const { api, device, tagId } = await addTagWithResponseStatus(400);
  api.clearResponse('POST /tags');

  await device.dispatch(setTagFields([tagId], { title: 'Old Mill' }));

  expect(device.getTag(tagId)?.syncState).toBe('synced');
});

test('returning to the foreground sends a pending tag at once', async () => {
  const { api, device, tagId } = await addTagWithResponseStatus(503);
  api.clearResponse('POST /tags');

  device.services.appLifecycle.setInForeground(false);
  device.services.appLifecycle.setInForeground(true);
  await advanceTime();

  expect(device.getTag(tagId)?.syncState).toBe('synced');
});

test('a failed tag blocks no other tag', async () => {
  const { api, device } = await createSignedInDevice();
  const tagIds = [await device.addTag(), await device.addTag()];
  api.setError(`PATCH /tags/${tagIds[0]}`, { status: 400 });

  await device.dispatch(setTagFields(tagIds, { rating: 5 }));

  expect(tagIds.map(tagId => device.getTag(tagId)?.syncState)).toEqual(['failed', 'synced']);
});

test('nothing is retried while the device is offline', async () => {
  const { api, device } = await addTagWithResponseStatus(503);
  await device.setOnline(false);

  await advanceTime(600_000);

  expect(api.getRequests('POST /tags')).toHaveLength(1);
});
