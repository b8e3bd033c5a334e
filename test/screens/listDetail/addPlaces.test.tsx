import { screen } from '@testing-library/react-native';
import { fillField } from '../../support/accountActions';
import { pressControl } from '../../support/pressControl';
import { listRowLabels, openOwnList } from './openOwnList';

const unlistedTags = [{ title: 'Aventine' }, { title: 'Borghese' }];

test('places are added in the order of their selection', async () => {
  await openOwnList({ unlistedTags });
  await pressControl('Add places');

  await pressControl('Borghese', 'checkbox');
  await pressControl('Aventine', 'checkbox');
  await pressControl('Add 2 places');

  expect(listRowLabels()).toEqual(['1. Borghese', '2. Aventine']);
});

test('a place that is in the list is not offered', async () => {
  await openOwnList({ ownTags: [{ title: 'Colosseum' }] });

  await pressControl('Add places');

  expect(screen.getByText('No places to add')).toBeOnTheScreen();
});

test('a place that is tagged from the empty picker joins the list', async () => {
  await openOwnList();
  await pressControl('Add places');
  await pressControl('Tag a place');
  fillField('Title', 'Aventine');
  await pressControl('Use my location');

  await pressControl('Save');

  expect(listRowLabels()).toEqual(['1. Aventine']);
});

test('closing the picker with a selection asks first', async () => {
  await openOwnList({ unlistedTags });
  await pressControl('Add places');
  await pressControl('Aventine', 'checkbox');

  await pressControl('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a search hides a selected place without deselecting it', async () => {
  await openOwnList({ unlistedTags });
  await pressControl('Add places');
  await pressControl('Aventine', 'checkbox');

  fillField('Search your places', 'borg');

  expect(screen.queryByRole('checkbox', { name: 'Aventine' })).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 1 place' })).toBeEnabled();
});

test('selection stops at the limit, which counts unavailable places', async () => {
  await openOwnList({ list: { unavailableTagCount: 499 }, unlistedTags });
  await pressControl('Add places');

  await pressControl('Aventine', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Borghese' })).toBeDisabled();
});
