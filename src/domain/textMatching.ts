/** UTF-16 offsets, with `end` exclusive. */
interface TextRange {
  start: number;
  end: number;
}

// Letters that Unicode decomposition leaves whole. The server folds the same letters.
const FOLDED_LETTERS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_LETTERS).join('')}]`, 'g');
const APOSTROPHE_PATTERN = /['’‘`´ʼʻ]/g;
// Accents of Latin, Greek and Cyrillic, and the optional vowel points of Hebrew and Arabic.
const OPTIONAL_MARK_PATTERN = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]/g;
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
// Digits and the letters of Latin, Greek and Cyrillic, whose words are separated by spaces.
const SPACED_SCRIPT_PATTERN = /[0-9a-z\u0370-\u052f]/;

/** Returns `text` without letter case, accents and apostrophes, for comparison. */
export function foldText(text: string): string {
  const joinedText = text.replace(APOSTROPHE_PATTERN, '');
  // Hermes implements normalize() with a call into the platform, which ASCII text can skip.
  if (PRINTABLE_ASCII_PATTERN.test(joinedText)) {
    return joinedText.toLowerCase();
  }
  return joinedText
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARK_PATTERN, '')
    .replace(FOLDED_LETTER_PATTERN, letter => FOLDED_LETTERS[letter] ?? letter);
}

export function splitFoldedWords(text: string): string[] {
  return foldText(text)
    .split(/[\s,]+/)
    .filter(Boolean);
}

/**
 * Returns the index at which `foldedPrefix` starts a word of `foldedText`, or -1. In a script
 * without spaces, such as Japanese, every character starts a word.
 */
export function findWordPrefixIndex(foldedText: string, foldedPrefix: string): number {
  let index = foldedText.indexOf(foldedPrefix);
  while (
    index > 0 &&
    SPACED_SCRIPT_PATTERN.test(foldedText.charAt(index - 1)) &&
    SPACED_SCRIPT_PATTERN.test(foldedText.charAt(index))
  ) {
    index = foldedText.indexOf(foldedPrefix, index + 1);
  }
  return index;
}

/** Returns the part of the unfolded `text` that matches `query` from the start of a word. */
export function findMatchRange(text: string, query: string): TextRange | null {
  let foldedText = '';
  let start = 0;
  const sourceRanges: TextRange[] = [];
  for (const character of text) {
    const range = { start, end: start + character.length };
    foldedText += foldText(character);
    while (sourceRanges.length < foldedText.length) {
      sourceRanges.push(range);
    }
    start = range.end;
  }

  const foldedQuery = foldText(query.trim());
  const matchIndex = findWordPrefixIndex(foldedText, foldedQuery);
  const firstRange = sourceRanges[matchIndex];
  const lastRange = sourceRanges[matchIndex + foldedQuery.length - 1];
  return firstRange && lastRange ? { start: firstRange.start, end: lastRange.end } : null;
}
