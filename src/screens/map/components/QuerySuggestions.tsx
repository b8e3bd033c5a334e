import { IconTile } from '../../../components/common/IconTile';
import type { Coordinates } from '../../../domain/geometry';
import type { SearchArea } from '../../../domain/searchArea';
import { getGeocoderText, type SearchQuery } from '../../../domain/searchQuery';
import type { DisplayTagSummary } from '../../../domain/tag';
import { useMatchingOwnTags } from '../hooks/useMatchingOwnTags';
import { OwnTagSuggestions } from './OwnTagSuggestions';
import { PlaceSuggestions } from './PlaceSuggestions';
import { SUGGESTION_TILE_SIZE, SuggestionRow } from './SuggestionRow';

// With more places, the keyboard would cover all of "Your tags".
const PLACE_COUNT_ABOVE_TAGS = 3;

interface QuerySuggestionsProps {
  query: SearchQuery;
  bias: Coordinates | null;
  onSubmit: (text: string) => void;
  onPlacePress: (area: SearchArea) => void;
  onTagPress: (tag: DisplayTagSummary) => void;
}

export function QuerySuggestions({
  query,
  bias,
  onSubmit,
  onPlacePress,
  onTagPress,
}: QuerySuggestionsProps) {
  const ownTags = useMatchingOwnTags(query);
  return (
    <>
      <SuggestionRow
        tile={<IconTile icon="magnify" size={SUGGESTION_TILE_SIZE} />}
        title={`Search for “${query.text}”`}
        onPress={() => onSubmit(query.text)}
      />
      <PlaceSuggestions
        text={getGeocoderText(query)}
        bias={bias}
        maxCount={ownTags.length > 0 ? PLACE_COUNT_ABOVE_TAGS : undefined}
        onPress={onPlacePress}
      />
      <OwnTagSuggestions tags={ownTags} matchedText={query.text} onPress={onTagPress} />
    </>
  );
}
