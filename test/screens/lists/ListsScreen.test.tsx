import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createFakeServices } from '../../fakes/createFakeServices';
import { fillField } from '../../support/accountActions';
import { pressControl } from '../../support/pressControl';
import { renderApp } from '../../support/renderApp';

async function typeNewListName(name: string) {
  await pressControl('Lists', 'tab');
  await pressControl('New list');
  fillField('Name', name);
}

async function openListsWithSharedList() {
  const services = createFakeServices();
  const friend = services.api.addUser({ handle: 'tom', displayName: 'Tom Becker' });
  services.api.addList(friend, { name: 'Porto', visibility: 'friends' });
  await renderApp({ services });
  await pressControl('Lists', 'tab');
  await screen.findByText('Porto');
  return services;
}

test('a new list is sent with the chosen visibility', async () => {
  const { services } = await renderApp();
  await typeNewListName('Rome');
  await pressControl('Friends', 'radio');

  await pressControl('Create list');

  expect([...services.api.lists.values()]).toMatchObject([{ name: 'Rome', visibility: 'friends' }]);
});

test('a list created offline shows as pending', async () => {
  const { services } = await renderApp();
  act(() => services.connectivity.setOnline(false));
  await typeNewListName('Rome');

  await pressControl('Create list');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Rome' })).toHaveTextContent(/Pending/);
});

test('a list without a name is refused', async () => {
  await renderApp();
  await typeNewListName('');

  await pressControl('Create list');

  expect(await screen.findByText('Add a name')).toBeOnTheScreen();
});

test('a failed write keeps the typed name', async () => {
  const { services } = await renderApp();
  await typeNewListName('Rome');
  services.keyValueStorage.writeError = new Error('The disk is full');

  await pressControl('Create list');

  expect(await screen.findByText("Couldn't save your change")).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Rome')).toBeOnTheScreen();
});

test('an unchanged form closes without a confirmation', async () => {
  await renderApp();
  await typeNewListName('');

  await pressControl('Dismiss');

  expect(screen.getByText('No lists yet')).toBeOnTheScreen();
});

test('"Keep editing" keeps the typed name', async () => {
  await renderApp();
  await typeNewListName('Rome');
  await pressControl('Dismiss');

  await pressControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rome');
});

test('"Discard" closes the form', async () => {
  await renderApp();
  await typeNewListName('Rome');
  await pressControl('Dismiss');

  await pressControl('Discard');

  expect(screen.getByText('No lists yet')).toBeOnTheScreen();
});

test('sharing a list before its first sync explains the wait', async () => {
  const { services } = await renderApp();
  act(() => services.connectivity.setOnline(false));
  await typeNewListName('Rome');
  await pressControl('Create list');

  await pressControl('Share');

  expect(screen.getByText('You can share this list once it has synced')).toBeOnTheScreen();
});

test("a friend's list names its owner", async () => {
  await openListsWithSharedList();

  expect(screen.getByRole('button', { name: 'Porto' })).toHaveTextContent(/Tom Becker/);
});

test('a failed refresh keeps the shared lists', async () => {
  const services = await openListsWithSharedList();
  services.api.setError('GET /lists', { status: 500 });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText("Couldn't refresh")).toBeOnTheScreen();
  expect(screen.getByText('Porto')).toBeOnTheScreen();
});
