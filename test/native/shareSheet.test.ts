import Share from 'react-native-share';
import { shareSheet } from '../../src/native/shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('text is shared as a message that the user can cancel', async () => {
  await shareSheet.shareText('Pizzeria Rossa');

  expect(Share.open).toHaveBeenLastCalledWith({ message: 'Pizzeria Rossa', failOnCancel: false });
});

test('a file is shared by URI with its content type', async () => {
  await shareSheet.shareFile({ uri: 'file:///cache/a.csv', name: 'a.csv', mimeType: 'text/csv' });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/a.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
