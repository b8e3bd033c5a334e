import { listFeedTags } from '../../src/api/generated';
import { expect, test } from '../support/fixtures';

test('a title of 81 characters blocks Save with an inline error', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const { page } = await openApp({ user });
  await page.getByRole('button', { name: 'Tag a place' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('a'.repeat(81));

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Title must be 80 characters or fewer')).toBeInViewport();
  const { data } = await listFeedTags({ client: user.client, query: { segment: 'mine' } });
  expect(data.results).toEqual([]);
});
