import { useMemo } from 'react';
import type { DisplayTagSummary } from '../../../domain/tag';
import { filterTags, type TagFilters, type Viewer } from '../../../domain/tagFilters';
import { useFriendshipGroups } from '../../../hooks/useFriendshipGroups';
import { useAppSelector } from '../../../store/hooks';
import { selectSavedTags } from '../../../store/listSelectors';
import { selectCurrentUserId } from '../../../store/profileSelectors';
import { selectOwnTags } from '../../../store/tagSelectors';

type Tags = readonly DisplayTagSummary[];

export interface DeviceTags {
  /**
   * Only the position and the filter fields of own tags are current. Pins and cards read the other
   * fields with `useCurrentTag`, so that a change of one tag does not render the whole map again.
   */
  allOwnTags: Tags;
  /** The own tags that pass the filters. */
  ownTags: Tags;
  /** The other users' tags in the user's lists that pass the filters. */
  savedTags: Tags;
  viewer: Viewer;
}

function hasSamePlacement(
  first: DisplayTagSummary,
  second: DisplayTagSummary | undefined,
): boolean {
  return (
    first === second ||
    (first.id === second?.id &&
      first.lat === second.lat &&
      first.lng === second.lng &&
      first.category === second.category &&
      first.subcategory === second.subcategory &&
      first.visitStatus === second.visitStatus)
  );
}

function haveSamePlacements(first: Tags, second: Tags): boolean {
  return (
    first === second ||
    (first.length === second.length &&
      first.every((tag, index) => hasSamePlacement(tag, second[index])))
  );
}

export function useDeviceTags(filters: TagFilters): DeviceTags {
  const allOwnTags = useAppSelector(selectOwnTags, haveSamePlacements);
  const allSavedTags = useAppSelector(selectSavedTags);
  const userId = useAppSelector(selectCurrentUserId);
  const { friends } = useFriendshipGroups();

  const viewer = useMemo(
    () => ({ userId, friendIds: new Set(friends.map(friendship => friendship.otherUser.id)) }),
    [userId, friends],
  );
  const ownTags = useMemo(
    () => filterTags(allOwnTags, filters, viewer),
    [allOwnTags, filters, viewer],
  );
  const savedTags = useMemo(
    () => filterTags(allSavedTags, filters, viewer),
    [allSavedTags, filters, viewer],
  );
  return { allOwnTags, ownTags, savedTags, viewer };
}
