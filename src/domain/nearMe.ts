import { buildCircleBbox, computeDistanceMeters, type Coordinates, isInsideBbox } from './geometry';

export const NEAR_RADIUS_METERS = 5_000;
export const WIDENED_RADIUS_METERS = 25_000;
const MIN_NEAR_TAG_COUNT = 5;

interface NearTags<Tag> {
  tags: Tag[];
  radiusMeters: number;
}

/** Returns the tags within 5 km of `origin`, nearest first, or within 25 km if those are few. */
export function findNearTags<Tag extends Coordinates>(
  tags: readonly Tag[],
  origin: Coordinates,
): NearTags<Tag> {
  const widenedBbox = buildCircleBbox(origin, WIDENED_RADIUS_METERS);
  const candidates = tags
    .filter(tag => isInsideBbox(tag, widenedBbox))
    .map(tag => ({ tag, distanceMeters: computeDistanceMeters(origin, tag) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);

  function findWithinRadius(radiusMeters: number): NearTags<Tag> {
    const matches = candidates.filter(({ distanceMeters }) => distanceMeters <= radiusMeters);
    return { tags: matches.map(({ tag }) => tag), radiusMeters };
  }

  const nearTags = findWithinRadius(NEAR_RADIUS_METERS);
  return nearTags.tags.length >= MIN_NEAR_TAG_COUNT
    ? nearTags
    : findWithinRadius(WIDENED_RADIUS_METERS);
}
