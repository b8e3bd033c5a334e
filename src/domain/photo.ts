/** An image on the server, or a file in the device's photo directory. */
export type PhotoSource = { url: string } | { fileName: string };

export type UploadState = 'local' | 'uploading' | 'done' | 'failed';

export interface DisplayPhoto {
  id: string;
  width: number;
  height: number;
  thumbnail: PhotoSource;
  feed: PhotoSource;
  full: PhotoSource;
  uploadState: UploadState;
}
