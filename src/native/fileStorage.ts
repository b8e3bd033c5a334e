import { Dirs, FileSystem } from 'react-native-file-access';
import type { FileStorage } from '../services/files';

const PHOTO_DIRECTORY = `${Dirs.DocumentDir}/photos`;

function toFileUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

async function createPhotoDirectory(): Promise<void> {
  try {
    await FileSystem.mkdir(PHOTO_DIRECTORY);
  } catch (error) {
    // On Android, mkdir rejects when the directory exists.
    if (!(await FileSystem.exists(PHOTO_DIRECTORY))) {
      throw error;
    }
  }
}

export const fileStorage: FileStorage = {
  async storePhoto(temporaryUri, fileName) {
    await createPhotoDirectory();
    await FileSystem.mv(temporaryUri, `${PHOTO_DIRECTORY}/${fileName}`);
  },

  getPhotoUri: fileName => toFileUri(`${PHOTO_DIRECTORY}/${fileName}`),

  async listPhotoFileNames() {
    return (await FileSystem.exists(PHOTO_DIRECTORY)) ? FileSystem.ls(PHOTO_DIRECTORY) : [];
  },

  async deletePhoto(fileName) {
    const path = `${PHOTO_DIRECTORY}/${fileName}`;
    if (await FileSystem.exists(path)) {
      await FileSystem.unlink(path);
    }
  },

  appendFileToForm(form, fieldName, { uri, name, mimeType }) {
    form.append(fieldName, { uri, name, type: mimeType });
    return Promise.resolve();
  },

  async downloadFile({ url, headers, fileName, mimeType }) {
    // On Android, react-native-share can grant access only to files in the cache directory.
    const path = `${Dirs.CacheDir}/${fileName}`;
    const response = await FileSystem.fetch(url, { headers, path });
    if (!response.ok) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    return { uri: toFileUri(path), name: fileName, mimeType };
  },
};
