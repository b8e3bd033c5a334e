import { createSelector } from '@reduxjs/toolkit';
import { TagThumbnail } from '../../../components/tags/TagThumbnail';
import { joinMetadata } from '../../../domain/formatting';
import type { SearchQuery } from '../../../domain/searchQuery';
import type { DisplayTagSummary } from '../../../domain/tag';
import { buildTagTextIndex, findMatchingTags } from '../../../domain/tagMatching';
import { getSubcategoryLabel } from '../../../domain/taxonomy';
import { useAppSelector } from '../../../store/hooks';
import { selectOwnTags } from '../../../store/tagSelectors';
import { SUGGESTION_TILE_SIZE, SuggestionRow } from './SuggestionRow';
import { SuggestionSection } from './SuggestionSection';

const MAX_TAG_COUNT = 8;

const selectOwnTagTextIndex = createSelector(selectOwnTags, tags => buildTagTextIndex(tags));

interface OwnTagSuggestionsProps {
  query: SearchQuery;
  onPress: (tag: DisplayTagSummary) => void;
}

/** Matches the tags on the device, so it works offline. */
export function OwnTagSuggestions({ query, onPress }: OwnTagSuggestionsProps) {
  const textIndex = useAppSelector(selectOwnTagTextIndex);
  // Without its separator, "pizza in Milan" matches a label and a city.
  const words = query.scope === 'place' ? `${query.keyword} ${query.placeName}` : query.text;
  const tags = findMatchingTags(textIndex, words).slice(0, MAX_TAG_COUNT);

  if (tags.length === 0) {
    return null;
  }
  return (
    <SuggestionSection title="Your tags">
      {tags.map(tag => (
        <SuggestionRow
          key={tag.id}
          tile={
            <TagThumbnail
              source={tag.thumbnail}
              category={tag.category}
              size={SUGGESTION_TILE_SIZE}
            />
          }
          title={tag.title}
          subtitle={joinMetadata([getSubcategoryLabel(tag.category, tag.subcategory), tag.city])}
          matchedText={query.text}
          onPress={() => onPress(tag)}
        />
      ))}
    </SuggestionSection>
  );
}
