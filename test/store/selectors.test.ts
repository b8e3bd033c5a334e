import { selectOwnLists } from '../../src/store/listSelectors';
import { replaceCurrentUser } from '../../src/store/sessionThunks';
import { selectOwnTags } from '../../src/store/tagSelectors';
import { addList } from '../../src/sync/listWrites';
import { setTheme } from '../../src/sync/profileWrites';
import { setTagFields } from '../../src/sync/tagWrites';
import { buildListFields } from '../factories/lists';
import { advanceTime, createSignedInDevice } from '../support/TestDevice';

test('own tags are listed newest first', async () => {
  const { device } = await createSignedInDevice();
  for (const title of ['First', 'Second', 'Third']) {
    await device.addTag({ title });
    await advanceTime(1_000);
  }

  const titles = device.select(selectOwnTags).map(tag => tag.title);

  expect(titles).toEqual(['Third', 'Second', 'First']);
});

test('a tag keeps its identity while another tag is edited and synced', async () => {
  const { device } = await createSignedInDevice();
  const editedTagId = await device.addTag();
  const otherTag = device.getTag(await device.addTag());

  await device.dispatch(setTagFields([editedTagId], { rating: 5 }));

  expect(device.select(selectOwnTags)).toContain(otherTag);
});

test('the lists keep their identity while a tag outside them changes', async () => {
  const { device } = await createSignedInDevice();
  const listId = await device.dispatch(addList(buildListFields()));
  await device.addTag({}, { listIds: [listId] });
  const lists = device.select(selectOwnLists);

  await device.addTag();

  expect(device.select(selectOwnLists)).toBe(lists);
});

test('the tags keep their identity when the theme changes', async () => {
  const { device } = await createSignedInDevice();
  await device.addTag();
  const tags = device.select(selectOwnTags);

  await device.dispatch(setTheme('dark'));

  expect(device.select(selectOwnTags)).toBe(tags);
});

test('own tags show a new display name at once', async () => {
  const { device, user } = await createSignedInDevice();
  const tagId = await device.addTag();

  await device.dispatch(replaceCurrentUser({ ...user, displayName: 'Alexandra' }));

  expect(device.getTag(tagId)?.owner.displayName).toBe('Alexandra');
});
