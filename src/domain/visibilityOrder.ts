import type { Visibility } from '../api/generated';

const AUDIENCE_RANK: Record<Visibility, number> = { private: 0, friends: 1, public: 2 };

/** Returns a negative number when `first` has a smaller audience than `second`. */
export function compareVisibility(first: Visibility, second: Visibility): number {
  return AUDIENCE_RANK[first] - AUDIENCE_RANK[second];
}
