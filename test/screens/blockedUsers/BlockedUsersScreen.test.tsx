import { screen } from '@testing-library/react-native';
import type { UserSummary } from '../../../src/api/generated';
import { buildUserSummary } from '../../factories/users';
import { pressControl } from '../../support/pressControl';
import { renderApp } from '../../support/renderApp';

const nora = buildUserSummary({ handle: 'nora', displayName: 'Nora' });

async function openBlockedUsers(users: UserSummary[]) {
  const { services } = await renderApp();
  const results = users.map(user => ({ user, createdAt: '2025-06-01T12:00:00Z' }));
  services.api.setResponse('GET /blocks', { results, nextCursor: null });
  await pressControl('Profile', 'tab');
  await pressControl('Blocked users');
  return services.api;
}

test('an account without blocks says so', async () => {
  await openBlockedUsers([]);

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});

test('"Unblock" deletes the block of that user', async () => {
  const api = await openBlockedUsers([nora]);

  await pressControl('Unblock, Nora');

  expect(api.getRequests('DELETE /blocks/:id')).toMatchObject([{ path: `/blocks/${nora.id}` }]);
});

test('a failed unblock restores the row', async () => {
  const api = await openBlockedUsers([nora]);
  api.setError('DELETE /blocks/:id', { status: 500 });

  await pressControl('Unblock, Nora');

  expect(await screen.findByText("Couldn't unblock @nora")).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Unblock, Nora' })).toBeOnTheScreen();
});
