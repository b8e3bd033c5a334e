import { type Bbox, buildCircleBbox, type Coordinates, isInsideBbox } from './geometry';
import type { SearchArea } from './searchArea';
import type { DisplayTagSummary } from './tag';

export const NEARBY_ADDRESS_RADIUS_METERS = 2000;
const BUILDING_RADIUS_METERS = 100;
const MAX_SUGGESTION_COUNT = 5;
const MAX_TAG_SUGGESTION_COUNT = 3;

export interface AddressSuggestion {
  address: string;
  /** The title of the tag that has this address. Null for a geocoder result. */
  tagTitle: string | null;
  center: Coordinates;
  /** The area in which `address` is correct. */
  bbox: Bbox;
}

function toTagSuggestion({ address, title, lat, lng }: DisplayTagSummary): AddressSuggestion {
  // An address without a number names a district or a town, which also contains the nearby pin.
  const radiusMeters = /\d/.test(address)
    ? BUILDING_RADIUS_METERS
    : 2 * NEARBY_ADDRESS_RADIUS_METERS;
  const center = { lat, lng };
  return { address, tagTitle: title, center, bbox: buildCircleBbox(center, radiusMeters) };
}

function toPlaceSuggestion({ label, center, bbox }: SearchArea): AddressSuggestion {
  return { address: label, tagTitle: null, center, bbox };
}

function removeDuplicates(suggestions: AddressSuggestion[]): AddressSuggestion[] {
  const suggestionByAddress = new Map<string, AddressSuggestion>();
  for (const suggestion of suggestions) {
    if (!suggestionByAddress.has(suggestion.address)) {
      suggestionByAddress.set(suggestion.address, suggestion);
    }
  }
  return [...suggestionByAddress.values()];
}

export function buildAddressSuggestions(
  nearbyTags: DisplayTagSummary[],
  places: SearchArea[],
): AddressSuggestion[] {
  const tagSuggestions = removeDuplicates(
    nearbyTags.filter(tag => tag.address !== '').map(toTagSuggestion),
  );
  return removeDuplicates([
    ...tagSuggestions.slice(0, MAX_TAG_SUGGESTION_COUNT),
    ...places.map(toPlaceSuggestion),
  ]).slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns `pinPosition` if `suggestion` already describes it, and the suggested center otherwise. */
export function getSuggestedPosition(
  suggestion: AddressSuggestion,
  pinPosition: Coordinates | null,
): Coordinates {
  return pinPosition && isInsideBbox(pinPosition, suggestion.bbox)
    ? pinPosition
    : suggestion.center;
}

/** Omits the parts of `address` with a house number or a postcode, which the geocoder lacks. */
export function getLocalityText(address: string): string {
  return address
    .split(',')
    .filter(part => !/\d/.test(part))
    .join(',')
    .trim();
}
