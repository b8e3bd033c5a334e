import { ThemedText } from '../../../components/common/ThemedText';
import { CheckboxRow } from '../../../components/lists/CheckboxRow';
import { TagThumbnail } from '../../../components/tags/TagThumbnail';
import { joinMetadata } from '../../../domain/formatting';
import type { DisplayTagSummary } from '../../../domain/tag';
import { getSubcategoryLabel } from '../../../domain/taxonomy';
import { ROW_THUMBNAIL_SIZE } from './listLayout';

interface TagPickerRowProps {
  tag: DisplayTagSummary;
  isSelected: boolean;
  /** False when the list has no more room. A selected row can always be deselected. */
  canSelect: boolean;
  onPress: () => void;
}

export function TagPickerRow({ tag, isSelected, canSelect, onPress }: TagPickerRowProps) {
  const caption = joinMetadata([getSubcategoryLabel(tag.category, tag.subcategory), tag.city]);

  return (
    <CheckboxRow
      accessibilityHint={caption}
      image={
        <TagThumbnail category={tag.category} size={ROW_THUMBNAIL_SIZE} source={tag.thumbnail} />
      }
      isChecked={isSelected}
      isDisabled={!isSelected && !canSelect}
      onPress={onPress}
      title={tag.title}
    >
      <ThemedText color="fgSecondary" numberOfLines={1} variant="captionLarge">
        {caption}
      </ThemedText>
    </CheckboxRow>
  );
}
