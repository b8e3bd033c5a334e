import { TagThumbnail } from '../../../components/tags/TagThumbnail';
import { joinMetadata } from '../../../domain/formatting';
import type { DisplayTagSummary } from '../../../domain/tag';
import { getSubcategoryLabel } from '../../../domain/taxonomy';
import { SUGGESTION_TILE_SIZE, SuggestionRow } from './SuggestionRow';
import { SuggestionSection } from './SuggestionSection';

interface OwnTagSuggestionsProps {
  tags: DisplayTagSummary[];
  matchedText: string;
  onPress: (tag: DisplayTagSummary) => void;
}

export function OwnTagSuggestions({ tags, matchedText, onPress }: OwnTagSuggestionsProps) {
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
          matchedText={matchedText}
          onPress={() => onPress(tag)}
        />
      ))}
    </SuggestionSection>
  );
}
