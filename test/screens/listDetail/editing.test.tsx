import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { fillField } from '../../support/accountActions';
import { pressControl } from '../../support/pressControl';
import { flushPromises } from '../../support/renderApp';
import { returnToForeground } from '../../support/returnToForeground';
import { listRowLabels, openOwnList } from './openOwnList';

const ownTags = [{ title: 'Aventine' }, { title: 'Borghese' }, { title: 'Colosseum' }];

function dropRow(from: number, to: number) {
  fireEvent(screen.getByRole('button', { name: '1. Aventine' }), 'reorder', { from, to });
}

test('a dropped row keeps its new index while the order is being stored', async () => {
  await openOwnList({ ownTags });

  dropRow(2, 0);

  expect(listRowLabels()).toEqual(['1. Colosseum', '2. Aventine', '3. Borghese']);
  await flushPromises();
});

test('a drop renumbers the pins', async () => {
  await openOwnList({ ownTags });
  dropRow(2, 0);

  await pressControl('Expand map');

  expect(screen.getByRole('button', { name: 'Colosseum, pin 1' })).toBeOnTheScreen();
});

test('an order that cannot be stored is undone', async () => {
  const { services } = await openOwnList({ ownTags });
  services.keyValueStorage.writeError = new Error('The disk is full');

  dropRow(2, 0);
  await flushPromises();

  expect(listRowLabels()).toEqual(['1. Aventine', '2. Borghese', '3. Colosseum']);
});

test.each([
  ['Move up', ['1. Borghese', '2. Aventine', '3. Colosseum']],
  ['Move down', ['1. Aventine', '2. Colosseum', '3. Borghese']],
  ['Remove from list', ['1. Aventine', '2. Colosseum']],
])('a row has the accessibility action "%s"', async (actionName, expectedLabels) => {
  await openOwnList({ ownTags });

  fireEvent(screen.getByRole('button', { name: '2. Borghese' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await flushPromises();

  expect(listRowLabels()).toEqual(expectedLabels);
});

test('the menu of the first row has no "Move up"', async () => {
  await openOwnList({ ownTags });

  await userEvent.longPress(screen.getByRole('button', { name: '1. Aventine' }));

  expect(screen.getByRole('menuitem', { name: 'Move down' })).toBeOnTheScreen();
  expect(screen.queryByRole('menuitem', { name: 'Move up' })).not.toBeOnTheScreen();
});

test('a list of 500 places mounts only its first rows', async () => {
  await openOwnList({ ownTags: Array.from({ length: 500 }, () => ({})) });

  expect(screen.getByText(/^500 places · /)).toBeOnTheScreen();
  expect(listRowLabels().length).toBeLessThan(60);
});

test('a rename made offline shows at once', async () => {
  const { services } = await openOwnList();
  act(() => services.connectivity.setOnline(false));
  await pressControl('Rename');
  fillField('Name', 'Roma');

  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'Roma' })).toBeOnTheScreen();
});

test('the rename form reopens with the saved name', async () => {
  await openOwnList();
  await pressControl('Rename');
  fillField('Name', 'Roma');
  await pressControl('Save');

  await pressControl('Rename');

  expect(screen.getByDisplayValue('Roma')).toBeOnTheScreen();
});

test('a rename keeps the description that another device wrote meanwhile', async () => {
  const { services, user, listId } = await openOwnList();
  await pressControl('Rename');
  fillField('Name', 'Roma');
  services.api.addList(user, { id: listId, name: 'Rome', description: 'Three days' });
  await returnToForeground(services);

  await pressControl('Save');

  expect(services.api.lists.get(listId)).toMatchObject({ name: 'Roma', description: 'Three days' });
});

test('an open list that another device deletes becomes unavailable', async () => {
  const { services, listId } = await openOwnList();
  services.api.deleteList(listId);

  await returnToForeground(services);

  expect(await screen.findByText("This list isn't available")).toBeOnTheScreen();
});

test('a confirmed deletion returns to Lists without the list', async () => {
  await openOwnList({ ownTags });

  await pressControl('Delete');
  await pressControl('Delete list');

  expect(await screen.findByText('No lists yet')).toBeOnTheScreen();
});

test.each([
  [1, '1 place is no longer available'],
  [2, '2 places are no longer available'],
])('an unavailable count of %i shows a notice', async (unavailableTagCount, expectedNotice) => {
  await openOwnList({ list: { unavailableTagCount } });

  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
});
