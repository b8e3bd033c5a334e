import type { DownloadRequest, FileStorage, LocalFile } from '../../src/services/files';

export class FakeFileStorage implements FileStorage {
  /** Maps each stored file name to the temporary URI that it came from. */
  readonly photos = new Map<string, string>();
  readonly downloadRequests: DownloadRequest[] = [];
  downloadedFile: LocalFile | null = null;
  downloadError: Error | null = null;

  async storePhoto(temporaryUri: string, fileName: string) {
    this.photos.set(fileName, temporaryUri);
  }

  getPhotoUri(fileName: string) {
    return `file:///documents/photos/${fileName}`;
  }

  async listPhotoFileNames() {
    return [...this.photos.keys()];
  }

  async deletePhoto(fileName: string) {
    this.photos.delete(fileName);
  }

  async appendFileToForm(form: FormData, fieldName: string, file: LocalFile) {
    form.append(fieldName, { uri: file.uri, name: file.name, type: file.mimeType });
  }

  async downloadFile(request: DownloadRequest) {
    this.downloadRequests.push(request);
    if (this.downloadError) {
      throw this.downloadError;
    }
    const { fileName, mimeType } = request;
    this.downloadedFile = { uri: `file:///tmp/${fileName}`, name: fileName, mimeType };
    return this.downloadedFile;
  }

  async deleteDownload() {
    this.downloadedFile = null;
  }
}
