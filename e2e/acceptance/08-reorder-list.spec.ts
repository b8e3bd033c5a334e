import { getList } from '../../src/api/generated';
import type { TestUser } from '../support/TestUser';
import { expect, test } from '../support/fixtures';
import { dragRowWithoutDrop, locateListRows, openList } from '../support/lists';

const EXPECTED_ROWS = [/Colosseum/, /Aventine/, /Borghese/];

async function createListOfThree(user: TestUser) {
  return user.createList({ name: 'Rome' }, [
    await user.createTag({ title: 'Aventine' }),
    await user.createTag({ title: 'Borghese' }),
    await user.createTag({ title: 'Colosseum' }),
  ]);
}

for (const isOnline of [true, false]) {
  test(`a drag made ${isOnline ? 'online' : 'offline'} persists after a restart`, async ({
    createUser,
    openApp,
  }) => {
    const user = await createUser();
    await createListOfThree(user);
    const device = await openApp({ user });
    await openList(device, 'Rome');
    await device.updateSettings({ isOnline });

    await dragRowWithoutDrop(device.page, 2, 0);
    await device.page.mouse.up();
    await expect(locateListRows(device.page)).toHaveText(EXPECTED_ROWS);
    await device.restartApp();
    await openList(device, 'Rome');

    await expect(locateListRows(device.page)).toHaveText(EXPECTED_ROWS);
  });
}

test('a drag reaches the server', async ({ createUser, openApp }) => {
  const user = await createUser();
  const list = await createListOfThree(user);
  const device = await openApp({ user });
  await openList(device, 'Rome');

  await dragRowWithoutDrop(device.page, 2, 0);
  await device.page.mouse.up();

  await expect
    .poll(async () => {
      const { data } = await getList({ client: user.client, path: { listId: list.id } });
      return data.tags.map(tag => tag.title);
    })
    .toEqual(['Colosseum', 'Aventine', 'Borghese']);
});
