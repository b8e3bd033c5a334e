import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { Tag } from '../../../src/api/generated';
import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import { MILAN_CENTER } from '../../fakes/places';
import { pressControl } from '../../support/pressControl';
import { flushPromises, renderApp } from '../../support/renderApp';

async function openTagLink(services: FakeServices, tagId: string) {
  act(() => services.links.receiveUrl(`pinfolio://share/tags/${tagId}`));
  await flushPromises();
}

async function openTag(owner: 'currentUser' | 'otherUser', overrides: Partial<Tag> = {}) {
  const services = createFakeServices();
  const user = services.api.addUser();
  const tag = services.api.addTag(
    owner === 'currentUser' ? user : services.api.addUser({ handle: 'giulia' }),
    {
      visibility: 'public',
      ...overrides,
    },
  );
  const app = await renderApp({ services, user });
  await openTagLink(services, tag.id);
  return { ...app, tag };
}

afterEach(() => jest.restoreAllMocks());

test('an own tag is read from the device', async () => {
  const { services, tag } = await openTag('currentUser');

  expect(screen.getByRole('heading', { name: tag.title })).toBeOnTheScreen();
  expect(services.api.getRequests(`GET /tags/${tag.id}`)).toEqual([]);
});

test.each([
  ['ios', 'https://maps.apple.com/?daddr=45.464200,9.190000'],
  ['android', 'geo:45.464200,9.190000?q=45.464200,9.190000'],
] as const)(
  'Directions passes the coordinates to the maps app on %s',
  async (platform, expectedUrl) => {
    const { services } = await openTag('otherUser', { ...MILAN_CENTER, address: 'Milan, Italy' });
    jest.replaceProperty(Platform, 'OS', platform);

    await pressControl('Directions');

    expect(services.links.openedUrls).toEqual([expectedUrl]);
  },
);

test.each([
  ['public', 1],
  ['friends', 1],
  ['private', 0],
] as const)('a %s tag has %d Share link buttons', async (visibility, expectedCount) => {
  await openTag('currentUser', { visibility });

  expect(screen.queryAllByRole('button', { name: 'Share link' })).toHaveLength(expectedCount);
});

test.each([
  ['currentUser', ['Edit', 'Mark as Want to go', 'Delete']],
  ['otherUser', ['Report tag', 'Block @giulia']],
] as const)('the menu of a tag owned by %s has %j', async (owner, expectedLabels) => {
  await openTag(owner);

  await pressControl('More options');

  expect(screen.getAllByRole('menuitem').map(item => item.props.accessibilityLabel)).toEqual(
    expectedLabels,
  );
});

test('Mark as Been changes the visit status', async () => {
  const { services, tag } = await openTag('currentUser', { visitStatus: 'planned' });

  await pressControl('More options');
  await pressControl('Mark as Been', 'menuitem');

  expect(services.api.tags.get(tag.id)?.visitStatus).toBe('visited');
});

test('a tag that failed to sync shows the reason', async () => {
  const { services } = await openTag('currentUser');
  services.api.setError('PATCH /tags/:id', { status: 500 });

  await pressControl('More options');
  await pressControl('Mark as Want to go', 'menuitem');

  expect(screen.getByText(/Something went wrong on our side/)).toBeOnTheScreen();
});

test.each([403, 404])('status %d hides a tag that was readable before', async status => {
  const { services, tag } = await openTag('otherUser');
  await pressControl('Back');
  services.api.setError('GET /tags/:id', { status });

  await openTagLink(services, tag.id);

  expect(await screen.findByText("This tag isn't available")).toBeOnTheScreen();
  expect(screen.queryByText(tag.title)).not.toBeOnTheScreen();
});

test("another user's saved tag opens offline after a restart", async () => {
  const { restartApp, services, tag, user } = await openTag('otherUser');
  services.api.addList(user, { name: 'Trip' });
  await restartApp();
  await openTagLink(services, tag.id);
  await pressControl('Save to list');
  await pressControl(/Trip/, 'checkbox');
  await pressControl('Done');
  services.api.isReachable = false;
  await restartApp();

  await openTagLink(services, tag.id);

  expect(screen.getByRole('heading', { name: tag.title })).toBeOnTheScreen();
});

test('Try again loads a tag once the server is reachable', async () => {
  const { services } = await renderApp();
  const tag = services.api.addTag(services.api.addUser());
  services.api.isReachable = false;
  await openTagLink(services, tag.id);
  services.api.isReachable = true;

  await pressControl('Try again');

  expect(await screen.findByRole('heading', { name: tag.title })).toBeOnTheScreen();
});
