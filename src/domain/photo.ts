import { z } from 'zod';
import type { Photo } from '../api/generated';

export const MAX_PHOTO_COUNT = 5;
export const MAX_PHOTO_EDGE_PIXELS = 2048;

export const photoSourceSchema = z.union([
  z.object({ url: z.string() }),
  z.object({ fileName: z.string() }),
]);

export const displayPhotoSchema = z.object({
  id: z.string(),
  width: z.number(),
  height: z.number(),
  thumbnail: photoSourceSchema,
  feed: photoSourceSchema,
  full: photoSourceSchema,
  uploadState: z.enum(['local', 'uploading', 'done', 'failed']),
});

/** An image on the server, or a file in the device's photo directory. */
export type PhotoSource = z.infer<typeof photoSourceSchema>;
export type DisplayPhoto = z.infer<typeof displayPhotoSchema>;
export type UploadState = DisplayPhoto['uploadState'];

export function toDisplayPhoto(photo: Photo): DisplayPhoto {
  return {
    id: photo.id,
    width: photo.width,
    height: photo.height,
    thumbnail: { url: photo.thumbnailUrl },
    feed: { url: photo.feedUrl },
    full: { url: photo.url },
    uploadState: 'done',
  };
}
