export type DeepLink =
  | { type: 'tag'; tagId: string }
  | { type: 'list'; listId: string }
  | { type: 'magicLink'; token: string };

// React Native's URL polyfill gives no host or path for a custom scheme, hence the patterns.
const TAG_PATH_PATTERN = /\/share\/tags\/([\w-]+)/;
const LIST_PATH_PATTERN = /\/share\/lists\/([\w-]+)/;
const MAGIC_LINK_PATH_PATTERN = /\/magic\/([\w-]+)/;

/** Parses a link to the server or to `pinfolio://`. Returns null for an unknown path. */
export function parseDeepLink(url: string): DeepLink | null {
  const tagId = TAG_PATH_PATTERN.exec(url)?.[1];
  if (tagId !== undefined) {
    return { type: 'tag', tagId };
  }
  const listId = LIST_PATH_PATTERN.exec(url)?.[1];
  if (listId !== undefined) {
    return { type: 'list', listId };
  }
  const token = MAGIC_LINK_PATH_PATTERN.exec(url)?.[1];
  return token === undefined ? null : { type: 'magicLink', token };
}
