import { selectSyncFailureReason } from '../../src/store/queueSelectors';
import { syncNow } from '../../src/sync/runSync';
import { editTag, removeTag, setTagFields } from '../../src/sync/tagWrites';
import { advanceTime, createSignedInDevice } from '../support/TestDevice';

function listUploadStates(device, tagId) {
  return device.getTag(tagId).photos.map(photo => photo.uploadState);
}

function removeAllPhotos(device, tagId) {
  const input = device.getTagInput(tagId);
  return device.dispatch(editTag(tagId, input, { ...input, photos: [] }));
}

function buildPhotoIdsError(code) {
  return { status: 400, fieldErrors: { photoIds: [{ code, message: '' }] } };
}

test('a photo that is saved offline shows from durable storage after a restart', async () => {
  const { device } = await createSignedInDevice();
  await device.setOnline(false);
  const tagId = await device.addTag({}, { photoCount: 1 });

  await device.launchApp();

  const [fileName] = await device.services.fileStorage.listPhotoFileNames();
  expect(device.getTag(tagId)?.photos).toMatchObject([
    { full: { fileName }, uploadState: 'local' },
  ]);
});

test('a HEIC photo is uploaded as the resized JPEG from durable storage', async () => {
  const { api, device } = await createSignedInDevice();
  await device.setOnline(false);
  await device.addTag({}, { photoCount: 1 });
  const [[fileName, sourceUri]] = device.services.fileStorage.photos;
  await device.launchApp();

  await device.setOnline(true);

  expect(sourceUri).toBe('file:///tmp/picked-0.heic.resized.jpg');
  expect(api.getRequests('POST /photos')[0].body.file).toMatchObject({
    type: 'image/jpeg',
    uri: device.services.fileStorage.getPhotoUri(fileName),
  });
});

test('a tag stays pending while its photos upload one at a time', async () => {
  const { api, device } = await createSignedInDevice();
  api.holdRequests('POST /photos');

  const tagId = await device.addTag({}, { photoCount: 2 });

  expect(listUploadStates(device, tagId)).toEqual(['uploading', 'local']);
  expect(device.getTag(tagId)?.syncState).toBe('pending');
});

test('attached photos are done, and their files are deleted', async () => {
  const { device } = await createSignedInDevice();

  const tagId = await device.addTag({}, { photoCount: 2 });

  expect(listUploadStates(device, tagId)).toEqual(['done', 'done']);
  expect(device.services.fileStorage.photos.size).toBe(0);
});

test.each([
  ['photoRefused', 'POST /photos', { status: 400, code: 'invalid_image' }],
  ['tooManyPhotos', 'PATCH /tags/:id', buildPhotoIdsError('too_many_photos')],
])('a photo fails with the reason %s', async (expectedReason, route, error) => {
  const { api, device } = await createSignedInDevice();
  api.setError(route, error);

  const tagId = await device.addTag({}, { photoCount: 1 });

  expect(listUploadStates(device, tagId)).toEqual(['failed']);
  expect(device.select(state => selectSyncFailureReason(state, tagId))).toBe(expectedReason);
});

test('a photo whose file is missing fails instead of staying pending', async () => {
  const { device } = await createSignedInDevice();
  await device.setOnline(false);
  const tagId = await device.addTag({}, { photoCount: 1 });
  device.services.fileStorage.photos.clear();

  await device.setOnline(true);

  expect(device.select(state => selectSyncFailureReason(state, tagId))).toBe('photoMissing');
});

test('removing a refused photo lets its tag sync', async () => {
  const { api, device } = await createSignedInDevice();
  api.setError('POST /photos', { status: 400, code: 'invalid_image' });
  const tagId = await device.addTag({}, { photoCount: 1 });

  await removeAllPhotos(device, tagId);

  expect(device.getTag(tagId)).toMatchObject({ photos: [], syncState: 'synced' });
});

test('a photo that the server has purged is uploaded again', async () => {
  const { api, device } = await createSignedInDevice();
  api.setError('PATCH /tags/:id', buildPhotoIdsError('unknown_photo'));
  const tagId = await device.addTag({}, { photoCount: 1 });
  api.clearResponse('PATCH /tags/:id');

  await advanceTime(5_000);

  expect(api.getRequests('POST /photos')).toHaveLength(2);
  expect(listUploadStates(device, tagId)).toEqual(['done']);
});

test('a 410 for a photo removes the photo and keeps its tag', async () => {
  const { api, device } = await createSignedInDevice();
  api.setError('POST /photos', { status: 410, code: 'record_deleted' });
  api.holdRequests('GET /sync');

  const tagId = await device.addTag({}, { photoCount: 1 });

  expect(device.getTag(tagId)).toMatchObject({ photos: [], syncState: 'synced' });
});

test('a change to Private does not wait for an upload in flight', async () => {
  const { api, device } = await createSignedInDevice();
  const publicTagId = await device.addTag({ visibility: 'public' });
  api.holdRequests('POST /photos');
  await device.addTag({}, { photoCount: 1 });

  await device.dispatch(setTagFields([publicTagId], { visibility: 'private' }));

  expect(api.tags.get(publicTagId)?.visibility).toBe('private');
});

test('a photo that is removed during its upload is never attached', async () => {
  const { api, device } = await createSignedInDevice();
  const releaseRequests = api.holdRequests('POST /photos');
  const tagId = await device.addTag({}, { photoCount: 1 });

  await removeAllPhotos(device, tagId);
  releaseRequests();
  await advanceTime();

  expect(api.getRequests('PATCH /tags/:id')).toEqual([]);
});

test('an upload that keeps timing out does not block the pull', async () => {
  const { api, device, user } = await createSignedInDevice();
  api.setError('POST /photos', { status: 504 });
  await device.addTag({}, { photoCount: 1 });
  const tagFromTablet = api.addTag(user);

  await device.dispatch(syncNow());

  expect(device.getTag(tagFromTablet.id)).toBeDefined();
});

test('deleting a tag deletes its photos on the server', async () => {
  const { api, device } = await createSignedInDevice();
  const tagId = await device.addTag({}, { photoCount: 1 });
  const [photo] = device.getTagInput(tagId).photos;

  await device.dispatch(removeTag(tagId));

  expect(api.getRequests(`DELETE /photos/${photo.id}`)).toHaveLength(1);
});
