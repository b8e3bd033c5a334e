import { z } from 'zod';
import { zVisibility } from '../api/generated/zod.gen';
import { buildTextSchema } from './text';

export const MAX_LIST_NAME_LENGTH = 60;
const MAX_LIST_DESCRIPTION_LENGTH = 500;

export const listFormSchema = z.object({
  name: buildTextSchema('Name', MAX_LIST_NAME_LENGTH).refine(name => name !== '', 'Add a name'),
  description: buildTextSchema('Description', MAX_LIST_DESCRIPTION_LENGTH).transform(
    description => description || null,
  ),
  visibility: zVisibility,
});

export type ListFormValues = z.input<typeof listFormSchema>;

export const NEW_LIST_VALUES: ListFormValues = { name: '', description: '', visibility: 'private' };
