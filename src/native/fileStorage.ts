import { Dirs, FileSystem } from 'react-native-file-access';
import type { FileStorage } from '../services/files';

const PHOTO_DIRECTORY = `${Dirs.DocumentDir}/photos`;
// On Android, react-native-share can grant access only to files in the cache directory.
const DOWNLOAD_DIRECTORY = `${Dirs.CacheDir}/download`;

function toFileUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

async function createDirectory(path: string): Promise<void> {
  try {
    await FileSystem.mkdir(path);
  } catch (error) {
    // On Android, mkdir rejects when the directory exists.
    if (!(await FileSystem.exists(path))) {
      throw error;
    }
  }
}

async function deleteIfPresent(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

export const fileStorage: FileStorage = {
  async storePhoto(temporaryUri, fileName) {
    await createDirectory(PHOTO_DIRECTORY);
    await FileSystem.mv(temporaryUri, `${PHOTO_DIRECTORY}/${fileName}`);
  },

  getPhotoUri: fileName => toFileUri(`${PHOTO_DIRECTORY}/${fileName}`),

  async listPhotoFileNames() {
    return (await FileSystem.exists(PHOTO_DIRECTORY)) ? FileSystem.ls(PHOTO_DIRECTORY) : [];
  },

  deletePhoto: fileName => deleteIfPresent(`${PHOTO_DIRECTORY}/${fileName}`),

  appendFileToForm(form, fieldName, { uri, name, mimeType }) {
    form.append(fieldName, { uri, name, type: mimeType });
    return Promise.resolve();
  },

  async downloadFile({ url, headers, fileName, mimeType }) {
    await deleteIfPresent(DOWNLOAD_DIRECTORY);
    await createDirectory(DOWNLOAD_DIRECTORY);
    const path = `${DOWNLOAD_DIRECTORY}/${fileName}`;
    const response = await FileSystem.fetch(url, { headers, path });
    if (!response.ok) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    return { uri: toFileUri(path), name: fileName, mimeType };
  },

  deleteDownload: () => deleteIfPresent(DOWNLOAD_DIRECTORY),
};
