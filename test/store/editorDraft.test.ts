import {
  discardEditorDraft,
  saveEditorDraft,
  selectEditorDraft,
} from '../../src/store/editorDraft';
import { importPhoto } from '../../src/store/photoFiles';
import { addTag } from '../../src/sync/tagWrites';
import { buildTagInput } from '../factories/tags';
import { createSignedInDevice } from '../support/TestDevice';

async function createDeviceWithDraft() {
  const { device } = await createSignedInDevice();
  const photo = await device.dispatch(importPhoto('file:///tmp/picked.jpg'));
  const draft = { content: { title: 'Old Mill' }, photos: [photo] };
  await device.dispatch(saveEditorDraft(draft));
  return { device, draft, photoFiles: device.services.fileStorage.photos };
}

test('the draft and its photo file survive a restart', async () => {
  const { device, draft, photoFiles } = await createDeviceWithDraft();

  await device.launchApp();

  expect(device.select(selectEditorDraft)).toEqual(draft);
  expect(photoFiles.size).toBe(1);
});

test('discarding the draft deletes its photo file', async () => {
  const { device, photoFiles } = await createDeviceWithDraft();

  await device.dispatch(discardEditorDraft());

  expect(photoFiles.size).toBe(0);
});

test('discarding the draft keeps a photo file that a saved tag uses', async () => {
  const { device, draft, photoFiles } = await createDeviceWithDraft();
  await device.setOnline(false);
  await device.dispatch(addTag({ ...buildTagInput(), photos: draft.photos }));

  await device.dispatch(discardEditorDraft());

  expect(photoFiles.size).toBe(1);
});

test('a photo file that nothing refers to is deleted at the next launch', async () => {
  const { device, draft, photoFiles } = await createDeviceWithDraft();
  await device.dispatch(saveEditorDraft({ ...draft, photos: [] }));

  await device.launchApp();

  expect(photoFiles.size).toBe(0);
});
