import { z } from 'zod';
import { MAX_LIST_TAG_COUNT } from './list';
import { MAX_PHOTO_COUNT } from './photo';

export const syncFailureReasonSchema = z.enum([
  'listFull',
  'photoMissing',
  'photoRefused',
  'tooManyPhotos',
  'refused',
  'serverError',
]);

export type SyncFailureReason = z.infer<typeof syncFailureReasonSchema>;

export const SYNC_FAILURE_MESSAGES: Record<SyncFailureReason, string> = {
  listFull: `A list can hold ${MAX_LIST_TAG_COUNT} places. Remove some to finish syncing.`,
  photoMissing: 'A photo is no longer on this phone. Remove it to finish syncing.',
  photoRefused: "A photo couldn't be uploaded. Remove it to finish syncing.",
  tooManyPhotos: `A tag can have ${MAX_PHOTO_COUNT} photos. Remove some to finish syncing.`,
  refused: "This change wasn't accepted. It's still on this phone: edit it or try again.",
  serverError: 'Something went wrong on our side. Your changes are safe on this phone.',
};
