import type { Visibility } from '../../api/generated';
import { compareVisibility } from '../../domain/visibilityOrder';

interface VisibilityEdit {
  values: { visibility?: Visibility };
}

/**
 * Returns the edit that sets the visibility to `serverVisibility` or less. An equal value counts,
 * because it reverts a wider one that the server can have received without acknowledging it.
 */
export function findNarrowingEdit<Edit extends VisibilityEdit>(
  edits: Edit[],
  serverVisibility: Visibility,
): Edit | undefined {
  return edits.find(
    ({ values }) =>
      values.visibility && compareVisibility(values.visibility, serverVisibility) <= 0,
  );
}

/**
 * Returns the oldest edit, except that a wider visibility comes last: the new audience must never
 * see a value that the user has already replaced.
 */
export function findNextEdit<Edit extends VisibilityEdit>(edits: Edit[]): Edit | undefined {
  return edits.find(({ values }) => !values.visibility) ?? edits[0];
}
