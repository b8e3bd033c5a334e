import { selectLastViewedBbox, selectRecentQueries } from '../../src/store/browsingHistory';
import { selectThemeName } from '../../src/store/deviceSlice';
import { selectEditorDraft } from '../../src/store/editorDraft';
import { selectOwnLists, selectOwnListTags } from '../../src/store/listSelectors';
import { selectOwnTags } from '../../src/store/tagSelectors';
import { TestDevice } from '../support/TestDevice';
import version1 from './fixtures/storageVersion1.json';

// The fixture is what installed apps have stored. If these tests fail after a change to a stored
// schema or to the API's Tag, TagList or CurrentUser, add a migration. Never edit the fixture.

async function launchWithVersion1Storage() {
  const device = new TestDevice();
  const { connectivity, fileStorage, keyValueStorage, tokenStorage } = device.services;
  for (const [key, value] of Object.entries(version1.values)) {
    keyValueStorage.values.set(key, JSON.stringify(value));
  }
  version1.photoFileNames.forEach(name => fileStorage.photos.set(name, 'file:///tmp/photo.jpg'));
  tokenStorage.token = 'stored-token';
  connectivity.setOnline(false);
  await device.launchApp();
  return device;
}

describe('storage of version 1', () => {
  test('has no unreadable value', async () => {
    const device = await launchWithVersion1Storage();

    expect(await device.services.keyValueStorage.listKeys()).toEqual(Object.keys(version1.values));
  });

  test('gives the tags with their unsent changes', async () => {
    const device = await launchWithVersion1Storage();

    const [fileName] = await device.services.fileStorage.listPhotoFileNames();
    expect(device.select(selectOwnTags)).toMatchObject([
      { title: 'Unsent tag', syncState: 'pending', thumbnail: { fileName } },
      { title: 'Refused edit', syncState: 'failed', note: 'Go early' },
    ]);
  });

  test('gives the list with its unsent saves and order', async () => {
    const device = await launchWithVersion1Storage();

    const [list] = device.select(selectOwnLists);
    const titles = device.select(state => selectOwnListTags(state, list.id)).map(tag => tag.title);
    expect(titles).toEqual(['Saved tag', 'Unsent tag', 'Refused edit']);
  });

  test.each([
    ['theme', selectThemeName, 'dark'],
    ['last viewed area', selectLastViewedBbox, [9, 45, 10, 46]],
    ['recent queries', selectRecentQueries, ['pizza in Milan']],
    ['draft', selectEditorDraft, { content: { title: 'Draft' }, photos: [] }],
  ])('gives the %s', async (_name, selector, expectedValue) => {
    const device = await launchWithVersion1Storage();

    expect(device.select<unknown>(selector)).toEqual(expectedValue);
  });
});
