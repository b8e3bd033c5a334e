export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export interface FileStorage {
  /** Moves a temporary file into the photo directory, which the system never clears. */
  storePhoto(temporaryUri: string, fileName: string): Promise<void>;
  /** The result can change between launches, so persist `fileName` instead. */
  getPhotoUri(fileName: string): string;
  listPhotoFileNames(): Promise<string[]>;
  /** Resolves when `fileName` does not exist, too. */
  deletePhoto(fileName: string): Promise<void>;
  appendFileToForm(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
  /** Replaces the previous download with the response body. Rejects unless the status is 2xx. */
  downloadFile(request: DownloadRequest): Promise<LocalFile>;
  deleteDownload(): Promise<void>;
}

export interface PickedDocument extends LocalFile {
  sizeInBytes: number | null;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
