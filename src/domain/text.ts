import { z } from 'zod';

export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Counts code points after normalization, as the server does. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

/** Returns a schema that normalizes text and limits it to `maxLength` code points. */
export function buildTextSchema(fieldLabel: string, maxLength: number): z.ZodType<string, string> {
  return z
    .string()
    .transform(normalizeText)
    .refine(
      text => countCharacters(text) <= maxLength,
      `${fieldLabel} must be ${maxLength.toLocaleString('en')} characters or fewer`,
    );
}
