import { FileSystem } from 'react-native-file-access';
import { fileStorage } from '../../src/native/fileStorage';

jest.mock('react-native-file-access', () => ({
  Dirs: { DocumentDir: '/app data/documents', CacheDir: '/cache' },
  FileSystem: {
    exists: jest.fn(),
    fetch: jest.fn(),
    ls: jest.fn(),
    mkdir: jest.fn(),
    mv: jest.fn(),
    unlink: jest.fn(),
  },
}));

const fileSystem = FileSystem as unknown as Record<keyof typeof FileSystem, jest.Mock>;
const DOWNLOAD_REQUEST = {
  url: 'https://pinfolio.example/exports/csv',
  headers: { Authorization: 'Bearer token' },
  fileName: 'pinfolio.csv',
  mimeType: 'text/csv',
};

beforeEach(() => Object.values(fileSystem).forEach(mock => mock.mockReset()));

test('a photo is moved although mkdir rejects for the existing directory, as on Android', async () => {
  fileSystem.mkdir.mockRejectedValue(new Error('EEXIST'));
  fileSystem.exists.mockResolvedValue(true);

  await fileStorage.storePhoto('file:///cache/1.jpg', 'a.jpg');

  expect(fileSystem.mv).toHaveBeenCalledWith(
    'file:///cache/1.jpg',
    '/app data/documents/photos/a.jpg',
  );
});

test('storePhoto rejects when the directory cannot be created', async () => {
  fileSystem.mkdir.mockRejectedValue(new Error('ENOSPC'));
  fileSystem.exists.mockResolvedValue(false);

  await expect(fileStorage.storePhoto('file:///cache/1.jpg', 'a.jpg')).rejects.toThrow('ENOSPC');
});

test("a photo's URI is a percent-encoded file URI", () => {
  expect(fileStorage.getPhotoUri('a.jpg')).toBe('file:///app%20data/documents/photos/a.jpg');
});

test('a missing directory lists no photos although ls rejects, as on iOS', async () => {
  fileSystem.exists.mockResolvedValue(false);
  fileSystem.ls.mockRejectedValue(new Error('ENOENT'));

  expect(await fileStorage.listPhotoFileNames()).toEqual([]);
});

test('deletePhoto removes the file', async () => {
  fileSystem.exists.mockResolvedValue(true);

  await fileStorage.deletePhoto('a.jpg');

  expect(fileSystem.unlink).toHaveBeenCalledWith('/app data/documents/photos/a.jpg');
});

test('deleting a missing photo succeeds', async () => {
  fileSystem.exists.mockResolvedValue(false);
  fileSystem.unlink.mockRejectedValue(new Error('ENOENT'));

  await expect(fileStorage.deletePhoto('a.jpg')).resolves.toBeUndefined();
});

test('an appended file is a multipart part with a file name and a content type', async () => {
  const form = new FormData();
  const file = { uri: 'file:///a.jpg', name: 'a.jpg', mimeType: 'image/jpeg' };

  await fileStorage.appendFileToForm(form, 'file', file);

  expect(form.getParts()).toMatchObject([
    {
      uri: 'file:///a.jpg',
      headers: {
        'content-disposition': 'form-data; name="file"; filename="a.jpg"',
        'content-type': 'image/jpeg',
      },
    },
  ]);
});

test('a download goes to the cache directory with its headers', async () => {
  fileSystem.fetch.mockResolvedValue({ ok: true, status: 200 });

  const file = await fileStorage.downloadFile(DOWNLOAD_REQUEST);

  const { url, headers } = DOWNLOAD_REQUEST;
  expect(fileSystem.fetch).toHaveBeenCalledWith(url, {
    headers,
    path: '/cache/download/pinfolio.csv',
  });
  expect(file.uri).toBe('file:///cache/download/pinfolio.csv');
});

test('a download rejects for an error status', async () => {
  fileSystem.fetch.mockResolvedValue({ ok: false, status: 500 });

  await expect(fileStorage.downloadFile(DOWNLOAD_REQUEST)).rejects.toThrow('status 500');
});

test('deleteDownload removes the download directory', async () => {
  fileSystem.exists.mockResolvedValue(true);

  await fileStorage.deleteDownload();

  expect(fileSystem.unlink).toHaveBeenCalledWith('/cache/download');
});
