import { baseApi } from '../../src/api/baseApi';
import { listFeedTags, listFriendships } from '../../src/api/generated';
import { selectSessionStatus, selectToken } from '../../src/store/sessionSlice';
import { signOut } from '../../src/store/sessionThunks';
import { advanceTime, createSignedInDevice } from '../support/TestDevice';

afterEach(() => jest.clearAllTimers());

const { endpoints } = baseApi.injectEndpoints({
  endpoints: build => ({
    getFeed: build.query({
      query: () => client => listFeedTags({ client, query: { segment: 'friends' } }),
      providesTags: ['Tags'],
    }),
    getFriendships: build.query({
      query: () => client => listFriendships({ client }),
      providesTags: ['Friendships'],
    }),
  }),
});

async function receiveTopic(device, topic) {
  device.services.webSockets.at(-1).receiveMessage({ topic });
  await advanceTime();
}

test('the token is in the first message, not in the URL', async () => {
  const { device } = await createSignedInDevice();
  const [socket] = device.services.webSockets;

  socket.open();

  expect(socket.url).toBe('wss://pinfolio.example/live');
  expect(socket.sentMessages).toEqual([{ token: device.select(selectToken) }]);
});

test('the ownContent topic starts a pull', async () => {
  const { api, device, user } = await createSignedInDevice();
  const tag = api.addTag(user);

  await receiveTopic(device, 'ownContent');

  expect(device.getTag(tag.id)).toBeDefined();
});

test.each([
  ['friendContent', 'GET /tags/feed', endpoints.getFeed],
  ['friendships', 'GET /tags/feed', endpoints.getFeed],
  ['friendships', 'GET /friendships', endpoints.getFriendships],
])('the %s topic repeats %s', async (topic, route, endpoint) => {
  const { api, device } = await createSignedInDevice();
  await device.dispatch(endpoint.initiate(undefined));

  await receiveTopic(device, topic);

  expect(api.getRequests(route)).toHaveLength(2);
});

test('a burst of friendContent messages causes one read at once and one after it', async () => {
  const { api, device } = await createSignedInDevice();
  await device.dispatch(endpoints.getFeed.initiate(undefined));

  for (let index = 0; index < 20; index += 1) {
    await receiveTopic(device, 'friendContent');
  }
  await advanceTime(10_000);

  expect(api.getRequests('GET /tags/feed')).toHaveLength(3);
});

test('an open query is repeated when the device reconnects', async () => {
  const { api, device } = await createSignedInDevice();
  await device.dispatch(endpoints.getFeed.initiate(undefined));
  await device.setOnline(false);

  await device.setOnline(true);

  expect(api.getRequests('GET /tags/feed')).toHaveLength(2);
});

test('the reconnection delay doubles after each failure', async () => {
  const { device } = await createSignedInDevice();
  const delaysSeconds = [];

  for (let index = 0; index < 4; index += 1) {
    const closedAtMs = Date.now();
    device.services.webSockets[index].close(1006);
    while (device.services.webSockets.length === index + 1) {
      await jest.advanceTimersToNextTimerAsync();
    }
    delaysSeconds.push(Math.floor((Date.now() - closedAtMs) / 1_000));
  }

  expect(delaysSeconds).toEqual([1, 2, 4, 8]);
});

test('the socket stays closed in the background', async () => {
  const { device } = await createSignedInDevice();

  device.services.appLifecycle.setInForeground(false);
  await advanceTime(600_000);

  expect(device.services.webSockets.map(socket => socket.isClosed)).toEqual([true]);
});

test('sign-out closes the socket', async () => {
  const { device } = await createSignedInDevice();

  await device.dispatch(signOut());

  expect(device.services.webSockets.map(socket => socket.isClosed)).toEqual([true]);
});

test('a socket that is closed for a revoked token ends the session', async () => {
  const { api, device } = await createSignedInDevice();
  api.revokeSessions();

  device.services.webSockets[0].close(4401);
  await advanceTime();

  expect(device.select(selectSessionStatus)).toBe('signedOut');
});
