import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { documentPicker } from '../../src/native/documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const pickMock = pick as jest.Mock;
const sourceUri = 'content://downloads/17';
const localUri = 'file:///cache/1/trip.csv';

beforeEach(() => {
  pickMock.mockResolvedValue([{ uri: sourceUri, name: 'trip.csv', type: 'text/csv', size: 512 }]);
  jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'success', sourceUri, localUri }]);
});

test('the picked document is a local copy', async () => {
  expect(await documentPicker.pickDocument()).toEqual({
    uri: localUri,
    name: 'trip.csv',
    mimeType: 'text/csv',
    sizeInBytes: 512,
  });
});

test('a document without metadata gets a name and a content type', async () => {
  pickMock.mockResolvedValue([{ uri: sourceUri, name: null, type: null, size: null }]);

  expect(await documentPicker.pickDocument()).toMatchObject({
    name: 'places',
    mimeType: 'application/octet-stream',
  });
});

test('canceling returns null', async () => {
  pickMock.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickDocument()).toBeNull();
});

test('a failed copy rejects with its cause', async () => {
  const copyError = 'No space left';
  jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'error', sourceUri, copyError }]);

  await expect(documentPicker.pickDocument()).rejects.toThrow(copyError);
});
