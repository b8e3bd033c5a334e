import { z } from 'zod';
import { zVisibility } from '../api/generated/zod.gen';
import { countCharacters, normalizeText } from './text';

export const MAX_LIST_NAME_LENGTH = 60;
const MAX_LIST_DESCRIPTION_LENGTH = 500;

export const listFormSchema = z.object({
  name: z
    .string()
    .transform(normalizeText)
    .refine(name => name !== '', 'Add a name')
    .refine(
      name => countCharacters(name) <= MAX_LIST_NAME_LENGTH,
      `Name must be ${MAX_LIST_NAME_LENGTH} characters or fewer`,
    ),
  description: z
    .string()
    .refine(
      description => countCharacters(description) <= MAX_LIST_DESCRIPTION_LENGTH,
      `Description must be ${MAX_LIST_DESCRIPTION_LENGTH} characters or fewer`,
    )
    .transform(description => normalizeText(description) || null),
  visibility: zVisibility,
});

export type ListFormValues = z.input<typeof listFormSchema>;

export const NEW_LIST_VALUES: ListFormValues = { name: '', description: '', visibility: 'private' };
