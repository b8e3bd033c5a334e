import { IconTile } from '../../../components/common/IconTile';
import type { Coordinates } from '../../../domain/geometry';
import type { SearchArea } from '../../../domain/searchArea';
import { getGeocoderText, type SearchQuery } from '../../../domain/searchQuery';
import type { DisplayTagSummary } from '../../../domain/tag';
import { OwnTagSuggestions } from './OwnTagSuggestions';
import { PlaceSuggestions } from './PlaceSuggestions';
import { SUGGESTION_TILE_SIZE, SuggestionRow } from './SuggestionRow';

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
  return (
    <>
      <SuggestionRow
        tile={<IconTile icon="magnify" size={SUGGESTION_TILE_SIZE} />}
        title={`Search for “${query.text}”`}
        onPress={() => onSubmit(query.text)}
      />
      <PlaceSuggestions text={getGeocoderText(query)} bias={bias} onPress={onPlacePress} />
      <OwnTagSuggestions query={query} onPress={onTagPress} />
    </>
  );
}
