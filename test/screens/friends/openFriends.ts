import type { Friendship } from '../../../src/api/generated';
import { createFakeServices } from '../../fakes/createFakeServices';
import { pressControl } from '../../support/pressControl';
import { renderApp } from '../../support/renderApp';

export async function openFriends(friendships: Friendship[] = []) {
  const services = createFakeServices();
  services.api.setResponse('GET /friendships', { results: friendships, nextCursor: null });
  const app = await renderApp({ services });
  await pressControl(/^Friends/, 'tab');
  return app;
}
