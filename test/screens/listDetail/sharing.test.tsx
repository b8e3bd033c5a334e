import { screen } from '@testing-library/react-native';
import type { FakeApi } from '../../fakes/FakeApi';
import { pressControl } from '../../support/pressControl';
import { flushPromises } from '../../support/renderApp';
import { openOwnList } from './openOwnList';

function openMixedList() {
  return openOwnList({
    list: { visibility: 'public' },
    ownTags: [{ visibility: 'private' }, { visibility: 'public' }],
    savedTags: [{ visibility: 'friends' }],
    unlistedTags: [{ visibility: 'private' }],
  });
}

async function listTagVisibilities(api: FakeApi) {
  await flushPromises();
  return [...api.tags.values()].map(tag => tag.visibility);
}

test('a list without less visible tags is shared at once', async () => {
  const { services, listId } = await openOwnList({
    list: { visibility: 'friends' },
    ownTags: [{ visibility: 'public' }],
  });

  await pressControl('Share');

  expect(services.shareSheet.sharedTexts).toEqual([
    `Rome on Pinfolio\n${services.config.serverUrl}/share/lists/${listId}`,
  ]);
});

test.each([
  ['Friends', 1],
  ['Private', 0],
])('sharing a Private list and choosing %s shares %i links', async (choice, expectedLinkCount) => {
  const { services } = await openOwnList();

  await pressControl('Share');
  await pressControl(choice, 'radio');

  expect(services.shareSheet.sharedTexts).toHaveLength(expectedLinkCount);
});

test('sharing says how many places are less visible than the list', async () => {
  await openMixedList();

  await pressControl('Share');

  expect(screen.getByText('2 places are more private than this list')).toBeOnTheScreen();
});

test("the offer changes only the user's own tags in the list", async () => {
  const { services } = await openMixedList();
  await pressControl('Share');

  await pressControl('Change 1 tag to Public');

  expect(await listTagVisibilities(services.api)).toEqual([
    'public',
    'public',
    'friends',
    'private',
  ]);
});

test('"Share as is" changes no tag', async () => {
  const { services } = await openMixedList();
  await pressControl('Share');

  await pressControl('Share as is');

  expect(await listTagVisibilities(services.api)).toEqual([
    'private',
    'public',
    'friends',
    'private',
  ]);
});

test('a change of visibility makes the same offer, and shares no link', async () => {
  const { services } = await openOwnList({ ownTags: [{ visibility: 'private' }] });
  await pressControl('Visibility, Private');
  await pressControl('Friends', 'radio');

  await pressControl('Change 1 tag to Friends');

  expect(await listTagVisibilities(services.api)).toEqual(['friends']);
  expect(services.shareSheet.sharedTexts).toEqual([]);
});
