import { createStore, del, get, keys, set } from 'idb-keyval';
import type { DocumentPicker, FileStorage } from '../../../src/services/files';
import { downloadBlob } from './network';

// Stored photos are in IndexedDB. Temporary files are object URLs, which a reload invalidates.
const PHOTO_URI_PREFIX = 'file:///photos/';
const photoStore = createStore('preview.photos', 'photos');
let downloadUri = '';

export async function readLocalFile(uri: string): Promise<Blob> {
  if (!uri.startsWith(PHOTO_URI_PREFIX)) {
    return (await fetch(uri)).blob();
  }
  const photo = await get<Blob>(uri.slice(PHOTO_URI_PREFIX.length), photoStore);
  if (photo === undefined) {
    throw new Error(`The file ${uri} does not exist`);
  }
  return photo;
}

/** Opens the browser's file chooser. Resolves to an empty array when the user cancels. */
export function chooseFiles(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export const fileStorage: FileStorage = {
  async storePhoto(temporaryUri, fileName) {
    await set(fileName, await readLocalFile(temporaryUri), photoStore);
    URL.revokeObjectURL(temporaryUri);
  },
  getPhotoUri: fileName => PHOTO_URI_PREFIX + fileName,
  listPhotoFileNames: () => keys<string>(photoStore),
  deletePhoto: fileName => del(fileName, photoStore),
  async appendFileToForm(form, fieldName, file) {
    const content = await readLocalFile(file.uri);
    form.append(fieldName, new File([content], file.name, { type: file.mimeType }));
  },
  async downloadFile({ url, headers, fileName, mimeType }) {
    URL.revokeObjectURL(downloadUri);
    downloadUri = URL.createObjectURL(await downloadBlob(url, headers));
    return { uri: downloadUri, name: fileName, mimeType };
  },
  deleteDownload: () => Promise.resolve(URL.revokeObjectURL(downloadUri)),
};

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await chooseFiles({});
    if (file === undefined) {
      return null;
    }
    return {
      uri: URL.createObjectURL(file),
      name: file.name,
      mimeType: file.type || 'application/octet-stream',
      sizeInBytes: file.size,
    };
  },
};
