import { memo } from 'react';
import { useCurrentTag } from '../../hooks/useCurrentTag';
import { useDistanceMeters } from '../../hooks/useDistanceMeters';
import { useAppSelector } from '../../store/hooks';
import { selectIsTagSaved } from '../../store/listSelectors';
import { useSaveToList } from '../lists/SaveToListContext';
import { TagListItem } from './TagListItem';
import { TagPreviewCard } from './TagPreviewCard';
import type { TagSummaryProps } from './TagSummaryRow';

export type ResultAppearance = Pick<TagSummaryProps, 'rank' | 'variant'>;

interface TagResultProps extends Pick<TagSummaryProps, 'tag' | 'onPress'>, ResultAppearance {
  /** Draws a card of this width instead of a list row. */
  cardWidth?: number;
}

/** A row or card with its distance, its bookmark and the latest edits of an own tag. */
export const TagResult = memo(function TagResultContent({
  tag,
  cardWidth,
  ...resultProps
}: TagResultProps) {
  const currentTag = useCurrentTag(tag);
  const distanceMeters = useDistanceMeters(currentTag);
  const isSaved = useAppSelector(state => selectIsTagSaved(state, tag.id));
  const openSaveToList = useSaveToList();
  const summaryProps = {
    ...resultProps,
    tag: currentTag,
    distanceMeters,
    isSaved,
    onSavePress: openSaveToList,
  };

  return cardWidth === undefined ? (
    <TagListItem {...summaryProps} />
  ) : (
    <TagPreviewCard {...summaryProps} width={cardWidth} />
  );
});
