import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/createFakeServices';
import { pressControl } from '../../support/pressControl';
import { renderApp } from '../../support/renderApp';
import { returnToForeground } from '../../support/returnToForeground';
import { listRowLabels } from './openOwnList';

async function openSharedList(services = createFakeServices()) {
  const owner = services.api.addUser({ handle: 'tom', displayName: 'Tom Becker' });
  const tag = services.api.addTag(owner, { title: 'Harbour steps', visibility: 'friends' });
  const list = services.api.addList(owner, {
    name: 'Porto',
    visibility: 'friends',
    tagIds: [tag.id],
  });
  services.links.initialUrl = `pinfolio://share/lists/${list.id}`;
  return renderApp({ services });
}

test("a viewer gets the owner's row instead of the editing controls", async () => {
  await openSharedList();

  expect(await screen.findByRole('button', { name: 'Tom Becker, @tom' })).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^(Rename|Delete|Add places|Reorder)/ }),
  ).not.toBeOnTheScreen();
});

test('an opened list is readable after a restart without the server', async () => {
  const { services, restartApp } = await openSharedList();
  await screen.findByText('Harbour steps');
  services.api.isReachable = false;

  await restartApp();

  expect(await screen.findByText('Harbour steps')).toBeOnTheScreen();
});

test('a list that became unavailable stays hidden when the server is unreachable', async () => {
  const { services } = await openSharedList();
  await screen.findByText('Harbour steps');
  services.api.setError('GET /lists/:id', { status: 404 });
  await returnToForeground(services);

  services.api.isReachable = false;
  await returnToForeground(services);

  expect(await screen.findByText("This list isn't available")).toBeOnTheScreen();
  expect(listRowLabels()).toEqual([]);
});

test('"Try again" loads a list that failed to load', async () => {
  const services = createFakeServices();
  services.api.setError('GET /lists/:id', { status: 500 });
  await openSharedList(services);
  await screen.findByText('Something went wrong');
  services.api.clearResponse('GET /lists/:id');

  await pressControl('Try again');

  expect(await screen.findByText('Harbour steps')).toBeOnTheScreen();
});

test('an own list that opens before the first pull has no Report or Block', async () => {
  const services = createFakeServices();
  const user = services.api.addUser();
  services.links.initialUrl = `pinfolio://share/lists/${services.api.addList(user).id}`;
  services.api.holdRequests('GET /sync');
  await renderApp({ services, user });

  await pressControl('More options');

  expect(screen.getByRole('menuitem')).toHaveAccessibleName('Share link');
});
