import { findWordPrefixIndex, foldText, splitFoldedWords } from './textMatching';

interface MatchableTag {
  title: string;
  labels: readonly string[];
  city: string | null;
}

interface TagTextEntry<Tag> {
  tag: Tag;
  foldedTitle: string;
  foldedText: string;
}

/** Folds the text of `tags` once, so that each keystroke only compares strings. */
export function buildTagTextIndex<Tag extends MatchableTag>(
  tags: readonly Tag[],
): TagTextEntry<Tag>[] {
  return tags.map(tag => {
    const foldedTitle = foldText(tag.title);
    const foldedDetails = foldText([...tag.labels, tag.city ?? ''].join(' '));
    return { tag, foldedTitle, foldedText: `${foldedTitle} ${foldedDetails}` };
  });
}

/**
 * Returns the tags in whose title, labels or city every word of `query` starts a word. Matches in
 * the title come first.
 */
export function findMatchingTags<Tag>(index: readonly TagTextEntry<Tag>[], query: string): Tag[] {
  const words = splitFoldedWords(query);
  if (words.length === 0) {
    return [];
  }
  const hasAllWords = (text: string) => words.every(word => findWordPrefixIndex(text, word) >= 0);

  const titleMatches: Tag[] = [];
  const detailMatches: Tag[] = [];
  for (const { tag, foldedTitle, foldedText } of index) {
    if (hasAllWords(foldedText)) {
      (hasAllWords(foldedTitle) ? titleMatches : detailMatches).push(tag);
    }
  }
  return [...titleMatches, ...detailMatches];
}
