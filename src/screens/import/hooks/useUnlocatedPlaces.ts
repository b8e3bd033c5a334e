import { shallowEqual } from 'react-redux';
import type { ImportDetail, UnlocatedPlace } from '../../../api/generated';
import { useAppSelector } from '../../../store/hooks';
import { selectOwnTag } from '../../../store/tagSelectors';

/** Returns the places that still need a location. Saving one creates the tag with its id. */
export function useUnlocatedPlaces(importDetail: ImportDetail | undefined): UnlocatedPlace[] {
  return useAppSelector(
    state => importDetail?.unlocatedPlaces.filter(place => !selectOwnTag(state, place.id)) ?? [],
    shallowEqual,
  );
}
