import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildTag } from '../../factories/tags';
import type { FakeRequest } from '../../fakes/FakeApi';
import { createFakeServices } from '../../fakes/createFakeServices';
import { MILAN_CENTER } from '../../fakes/places';
import { pressControl } from '../../support/pressControl';
import { flushPromises, renderApp } from '../../support/renderApp';

function buildFeedPage(title: string, nextCursor: string | null = null) {
  return { results: [buildTag({ title, visibility: 'public' })], nextCursor };
}

async function selectSegment(segmentName: string) {
  await pressControl('Feed', 'tab');
  await pressControl(segmentName, 'radio');
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await flushPromises();
}

async function openFriendsFeed() {
  const app = await renderApp();
  app.services.api.setResponse('GET /tags/feed', buildFeedPage('Pizzeria Rossa'));
  await selectSegment('Friends');
  await screen.findByText('Pizzeria Rossa');
  return app;
}

test.each([
  ['Mine', 'Your places will show up here'],
  ['Friends', 'Nothing from friends yet'],
  ['Public nearby', 'No public tags nearby'],
])('the empty %s segment shows its prompt', async (segmentName, expectedTitle) => {
  await renderApp();

  await selectSegment(segmentName);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('Mine lists the newest tag first', async () => {
  const services = createFakeServices();
  const user = services.api.addUser();
  services.api.addTag(user, { title: 'Older stop', createdAt: '2025-01-01T12:00:00Z' });
  services.api.addTag(user, { title: 'Newer stop', createdAt: '2025-02-01T12:00:00Z' });
  await renderApp({ services, user });

  await selectSegment('Mine');

  expect(screen.getAllByText(/stop$/).map(title => title.props.children)).toEqual([
    'Newer stop',
    'Older stop',
  ]);
});

test.each([
  ['granted', 1],
  ['denied', 0],
] as const)('with location %s, a card shows %d distances', async (permission, expectedCount) => {
  const services = createFakeServices();
  const user = services.api.addUser();
  services.api.addTag(user, MILAN_CENTER);
  services.geolocation.permission = permission;
  await renderApp({ services, user });

  await selectSegment('Mine');

  expect(screen.queryAllByText(/\d (km|mi)$/)).toHaveLength(expectedCount);
});

test('Public nearby asks for the location when the permission is denied', async () => {
  const services = createFakeServices();
  services.geolocation.permission = 'denied';
  await renderApp({ services });

  await selectSegment('Public nearby');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('an own tag that is deleted offline leaves Public nearby at once', async () => {
  const services = createFakeServices();
  const user = services.api.addUser();
  const tag = services.api.addTag(user, { visibility: 'public' });
  services.api.setResponse('GET /tags/feed', { results: [tag], nextCursor: null });
  await renderApp({ services, user });
  await selectSegment('Public nearby');
  await pressControl('More options');
  services.api.isReachable = false;

  await pressControl('Delete', 'menuitem');
  await pressControl('Delete');

  expect(screen.getByText('No public tags nearby')).toBeOnTheScreen();
});

test('reaching the end loads the next page', async () => {
  const { services } = await renderApp();
  services.api.setResponse('GET /tags/feed', ({ query }: FakeRequest) =>
    query.cursor === 'page-2'
      ? buildFeedPage('Second page')
      : buildFeedPage('First page', 'page-2'),
  );
  await selectSegment('Friends');

  fireEvent(await screen.findByText('First page'), 'endReached');

  expect(await screen.findByText('Second page')).toBeOnTheScreen();
});

test('pulling down replaces the cards', async () => {
  const { services } = await openFriendsFeed();
  services.api.setResponse('GET /tags/feed', buildFeedPage('Forno Magenta'));

  await pullToRefresh();

  expect(await screen.findByText('Forno Magenta')).toBeOnTheScreen();
  expect(screen.queryByText('Pizzeria Rossa')).not.toBeOnTheScreen();
});

test('a failed refresh keeps the cards', async () => {
  const { services } = await openFriendsFeed();
  services.api.setError('GET /tags/feed', { status: 500 });

  await pullToRefresh();

  expect(await screen.findByText("Couldn't refresh")).toBeOnTheScreen();
  expect(screen.getByText('Pizzeria Rossa')).toBeOnTheScreen();
});

test('a card of the last page opens offline after a restart', async () => {
  const { restartApp, services } = await openFriendsFeed();
  services.api.isReachable = false;
  await restartApp();
  await selectSegment('Friends');

  await pressControl('Pizzeria Rossa');

  expect(screen.getByRole('heading', { name: 'Pizzeria Rossa' })).toBeOnTheScreen();
});

test('a card whose tag was found unavailable is absent after an offline restart', async () => {
  const { restartApp, services } = await openFriendsFeed();
  services.api.clearResponse('GET /tags/feed');
  await pressControl('Pizzeria Rossa');
  await screen.findByText("This tag isn't available");
  await flushPromises();
  services.api.isReachable = false;

  await restartApp();
  await selectSegment('Friends');

  expect(await screen.findByText('Nothing from friends yet')).toBeOnTheScreen();
});

test('a segment that was never loaded says that the user is offline', async () => {
  const { services } = await renderApp();
  services.api.isReachable = false;

  await selectSegment('Friends');

  expect(await screen.findByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
});

describe('the sync banner', () => {
  async function failTagEdit() {
    const services = createFakeServices();
    const user = services.api.addUser();
    services.api.addTag(user, { title: 'Riverwalk' });
    services.api.setError('PATCH /tags/:id', { status: 400 });
    await renderApp({ services, user });
    await selectSegment('Mine');
    await pressControl('More options');
    await pressControl('Mark as Want to go', 'menuitem');
    return services;
  }

  test('opens the failed tag', async () => {
    await failTagEdit();

    await pressControl("1 tag couldn't sync");

    expect(screen.getByRole('heading', { name: 'Riverwalk' })).toBeOnTheScreen();
  });

  test('disappears after a successful Retry', async () => {
    const services = await failTagEdit();
    services.api.clearResponse('PATCH /tags/:id');

    await pressControl('Retry');

    expect(screen.queryByText("1 tag couldn't sync")).not.toBeOnTheScreen();
  });

  test('shows a failure in preference to being offline', async () => {
    const services = await failTagEdit();

    act(() => services.connectivity.setOnline(false));

    expect(screen.getByText("1 tag couldn't sync")).toBeOnTheScreen();
    expect(screen.queryByText("You're offline")).not.toBeOnTheScreen();
  });
});
