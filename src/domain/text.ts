export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Counts code points after normalization, as the server does. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}
