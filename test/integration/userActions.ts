import type { DisplayList } from '../../src/domain/list';
import { MAX_PHOTO_COUNT } from '../../src/domain/photo';
import { type DisplayTag, pickTagFields } from '../../src/domain/tag';
import { selectListIdsWithTag, selectOwnList } from '../../src/store/listSelectors';
import { importPhoto } from '../../src/store/photoFiles';
import { selectOwnTag } from '../../src/store/tagSelectors';
import * as listWrites from '../../src/sync/listWrites';
import { setTheme } from '../../src/sync/profileWrites';
import * as tagWrites from '../../src/sync/tagWrites';
import { buildListFields } from '../factories/lists';
import { buildTagFields } from '../factories/tags';
import { ModelList, ModelTag } from './ReferenceModel';
import type { SeededRandom } from './SeededRandom';
import type { Step, StepContext } from './scenario';

// Few records make conflicts between the devices frequent.
const MAX_DISPLAYED_TAG_COUNT = 4;
const MAX_DISPLAYED_LIST_COUNT = 2;

function drawText(random: SeededRandom) {
  return `text ${random.drawInteger(1e9)} 🍕`;
}

function drawVisibility(random: SeededRandom) {
  return random.pickItem(['public', 'friends', 'private'] as const);
}

function listDisplayedTags({ device, model }: StepContext) {
  return [...model.tags.keys()].flatMap(
    id => device.select(state => selectOwnTag(state, id)) ?? [],
  );
}

function listDisplayedLists({ device, model }: StepContext) {
  return [...model.lists.keys()].flatMap(
    id => device.select(state => selectOwnList(state, id)) ?? [],
  );
}

function buildEditorInput(tag: DisplayTag) {
  return { fields: pickTagFields(tag), photos: tag.photos, listIds: [] };
}

export async function createTag(context: StepContext) {
  const { device, model, random } = context;
  if (listDisplayedTags(context).length >= MAX_DISPLAYED_TAG_COUNT) {
    return;
  }
  const fields = buildTagFields({ title: drawText(random), visibility: drawVisibility(random) });
  const photos =
    random.drawInteger(3) === 0
      ? [await device.dispatch(importPhoto('file:///tmp/picked.jpg'))]
      : [];
  const listIds = listDisplayedLists(context)
    .map(list => list.id)
    .filter(() => random.drawInteger(2) === 0);

  const tagId = await device.dispatch(tagWrites.addTag({ fields, photos, listIds }));

  const modelTag = new ModelTag(fields);
  model.tags.set(tagId, modelTag);
  photos.forEach(photo => modelTag.photoIds.add(photo.id));
  listIds.forEach(listId =>
    model.lists.get(listId)?.getMembership(tagId).recordWrite(device, true),
  );
}

async function editTag({ device, model, random }: StepContext, tag: DisplayTag) {
  const values = random.pickItem([
    { title: drawText(random) },
    { note: drawText(random) },
    { title: drawText(random), labels: [drawText(random)] },
    { visibility: drawVisibility(random) },
    { visibility: drawVisibility(random), note: drawText(random) },
    { lat: 41 + random.drawInteger(1e6) / 1e6, lng: -88 + random.drawInteger(1e6) / 1e6 },
  ]);
  const input = buildEditorInput(tag);

  await device.dispatch(
    tagWrites.editTag(tag.id, input, { ...input, fields: { ...input.fields, ...values } }),
  );

  model.tags.get(tag.id)?.recordEdit(device, values, tag);
}

async function addPhoto({ device, model }: StepContext, tag: DisplayTag) {
  const { photoIds } = model.tags.get(tag.id);
  if (Math.max(photoIds.size, tag.photos.length) >= MAX_PHOTO_COUNT) {
    return;
  }
  const photo = await device.dispatch(importPhoto('file:///tmp/picked.jpg'));
  const input = buildEditorInput(tag);

  await device.dispatch(
    tagWrites.editTag(tag.id, input, { ...input, photos: [...tag.photos, photo] }),
  );

  photoIds.add(photo.id);
}

async function removePhoto({ device, model, random }: StepContext, tag: DisplayTag) {
  const removedPhoto = random.pickItem(tag.photos);
  const input = buildEditorInput(tag);
  const photos = tag.photos.filter(photo => photo !== removedPhoto);

  await device.dispatch(tagWrites.editTag(tag.id, input, { ...input, photos }));

  model.tags.get(tag.id)?.photoIds.delete(removedPhoto?.id);
}

async function deleteTag({ device, model }: StepContext, tag: DisplayTag) {
  await device.dispatch(tagWrites.removeTag(tag.id));

  model.tags.get(tag.id).isDeleted = true;
}

export async function createList(context: StepContext) {
  const { device, model, random } = context;
  if (listDisplayedLists(context).length >= MAX_DISPLAYED_LIST_COUNT) {
    return;
  }
  const fields = buildListFields({ name: drawText(random), visibility: drawVisibility(random) });

  const listId = await device.dispatch(listWrites.addList(fields));

  model.lists.set(listId, new ModelList(fields));
}

async function editList({ device, model, random }: StepContext, list: DisplayList) {
  const values = random.pickItem([
    { name: drawText(random) },
    { description: drawText(random) },
    { visibility: drawVisibility(random) },
  ]);

  await device.dispatch(listWrites.setListFields(list.id, values));

  model.lists.get(list.id)?.recordEdit(device, values, list);
}

async function toggleSave(context: StepContext, list: DisplayList) {
  const { device, model, otherUsersTags, random } = context;
  const tag = random.pickItem([...listDisplayedTags(context), ...otherUsersTags]);
  const isMember = device.select(state => selectListIdsWithTag(state, tag.id)).includes(list.id);

  await device.dispatch(
    isMember
      ? listWrites.removeTagFromList(list.id, tag.id)
      : listWrites.addTagsToList(list.id, [tag]),
  );

  model.lists.get(list.id)?.getMembership(tag.id).recordWrite(device, !isMember, isMember);
}

async function reorderList({ device, model, random }: StepContext, list: DisplayList) {
  if (list.tagIds.length < 2) {
    return;
  }
  const tagIds = random.shuffleItems(list.tagIds);

  await device.dispatch(listWrites.reorderList(list.id, tagIds));

  model.lists.get(list.id)?.order.recordWrite(device, tagIds);
}

async function deleteList({ device, model }: StepContext, list: DisplayList) {
  await device.dispatch(listWrites.removeList(list.id));

  model.lists.get(list.id).isDeleted = true;
}

async function changeTheme({ device, random }: StepContext) {
  await device.dispatch(setTheme(random.pickItem(['dark', 'light'] as const)));
}

/** Returns a step that applies `action` to a random one of the records that the device shows. */
function bindRandomRecord<RecordT>(
  listRecords: (context: StepContext) => RecordT[],
  action: (context: StepContext, record: RecordT) => Promise<void>,
): Step {
  return async context => {
    const record = context.random.pickItem(listRecords(context));
    if (record) {
      await action(context, record);
    }
  };
}

export const WEIGHTED_USER_ACTIONS: [number, Step][] = [
  [4, createTag],
  [9, bindRandomRecord(listDisplayedTags, editTag)],
  [3, bindRandomRecord(listDisplayedTags, addPhoto)],
  [2, bindRandomRecord(listDisplayedTags, removePhoto)],
  [2, bindRandomRecord(listDisplayedTags, deleteTag)],
  [2, createList],
  [3, bindRandomRecord(listDisplayedLists, editList)],
  [10, bindRandomRecord(listDisplayedLists, toggleSave)],
  [3, bindRandomRecord(listDisplayedLists, reorderList)],
  [1, bindRandomRecord(listDisplayedLists, deleteList)],
  [1, changeTheme],
];
