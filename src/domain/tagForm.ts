import { z } from 'zod';
import type { Visibility } from '../api/generated';
import { zCategory, zVisibility, zVisitStatus } from '../api/generated/zod.gen';
import { displayPhotoSchema } from './photo';
import type { TagFields, TagInput } from './tag';
import { buildTextSchema, countCharacters, normalizeText } from './text';

export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_LABEL_COUNT = 10;
const MAX_LABEL_LENGTH = 24;
const MAX_ADDRESS_LENGTH = 300;

/** The Latin, full-width, ideographic and Arabic commas. */
export const LABEL_SEPARATOR_PATTERN = /[,，、،]/;

const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

/** The editor's state. It accepts invalid text, so that an unfinished draft can be restored. */
export const tagFormValuesSchema = z.object({
  photos: z.array(displayPhotoSchema),
  title: z.string(),
  address: z.string(),
  position: coordinatesSchema.nullable(),
  visitStatus: zVisitStatus,
  rating: z.int().min(1).max(5).nullable(),
  category: zCategory,
  subcategory: z.string().nullable(),
  /** `inputText` is typed but not yet added. Saving adds it. */
  labels: z.object({ addedLabels: z.array(z.string()), inputText: z.string() }),
  note: z.string(),
  visibility: zVisibility,
  listIds: z.array(z.string()),
});

export type TagFormValues = z.infer<typeof tagFormValuesSchema>;

export const labelsSchema = tagFormValuesSchema.shape.labels
  .transform(({ addedLabels, inputText }) => {
    const typedLabels = inputText.toLowerCase().split(LABEL_SEPARATOR_PATTERN).map(normalizeText);
    return [...new Set([...addedLabels, ...typedLabels])].filter(label => label !== '');
  })
  .refine(labels => labels.length <= MAX_LABEL_COUNT, `You can add up to ${MAX_LABEL_COUNT} labels`)
  .refine(
    labels => labels.every(label => countCharacters(label) <= MAX_LABEL_LENGTH),
    `Labels must be ${MAX_LABEL_LENGTH} characters or fewer`,
  );

export const tagFormSchema = tagFormValuesSchema
  .extend({
    title: buildTextSchema('Title', MAX_TITLE_LENGTH).refine(title => title !== '', 'Add a title'),
    address: buildTextSchema('Address', MAX_ADDRESS_LENGTH),
    position: coordinatesSchema
      .nullable()
      .pipe(z.object(coordinatesSchema.shape, 'Place the pin on the map')),
    labels: labelsSchema,
    note: buildTextSchema('Note', MAX_NOTE_LENGTH),
  })
  .transform(({ position, photos, listIds, ...fields }): TagInput => ({
    fields: { ...fields, ...position },
    photos,
    listIds,
  }));

type TagFieldsWithoutPosition = Omit<TagFields, 'lat' | 'lng'>;

/** The content of an imported row that has no position. */
export interface NewTagPrefill {
  newTagId: string;
  fields: TagFieldsWithoutPosition;
  listIds: string[];
}

export function buildEmptyFields(visibility: Visibility): TagFieldsWithoutPosition {
  return {
    title: '',
    address: '',
    visitStatus: 'visited',
    rating: null,
    category: 'place',
    subcategory: null,
    labels: [],
    note: '',
    visibility,
  };
}

export function buildFormValues(
  fields: TagFieldsWithoutPosition,
  otherValues: Pick<TagFormValues, 'listIds' | 'photos' | 'position'>,
): TagFormValues {
  // Parsing drops the properties that the form does not edit.
  return tagFormValuesSchema.parse({
    ...fields,
    ...otherValues,
    labels: { addedLabels: fields.labels, inputText: '' },
  });
}
