export function buildTagShareUrl(serverUrl: string, tagId: string): string {
  return `${serverUrl}/share/tags/${tagId}`;
}

export function buildListShareUrl(serverUrl: string, listId: string): string {
  return `${serverUrl}/share/lists/${listId}`;
}
