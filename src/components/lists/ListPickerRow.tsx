import type { Visibility } from '../../api/generated';
import { formatQuantity, joinMetadata } from '../../domain/formatting';
import type { DisplayList } from '../../domain/list';
import { getRemainingCapacity } from '../../domain/listContents';
import { compareVisibility } from '../../domain/visibilityOrder';
import { ThemedText } from '../common/ThemedText';
import { VisibilityCaption } from '../common/VisibilityCaption';
import { VISIBILITY_APPEARANCE } from '../tags/tagAppearance';
import { CheckboxRow } from './CheckboxRow';
import { ListCover } from './ListCover';

export const PICKER_COVER_SIZE = 48;

interface ListPickerRowProps {
  list: DisplayList;
  tagVisibility: Visibility;
  /** Whether the list held the tag when the picker opened. A full list can still lose the tag. */
  hasTag: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function ListPickerRow({
  list,
  tagVisibility,
  hasTag,
  isSelected,
  onPress,
}: ListPickerRowProps) {
  const isFull = !hasTag && getRemainingCapacity(list) === 0;
  const countLabel = isFull ? 'This list is full' : formatQuantity(list.tagCount, 'place');
  const isTagLessVisible = compareVisibility(tagVisibility, list.visibility) < 0;
  const notice =
    isSelected && isTagLessVisible && 'Only people who can see this tag will see it here';

  return (
    <CheckboxRow
      accessibilityHint={joinMetadata([
        countLabel,
        VISIBILITY_APPEARANCE[list.visibility].label,
        notice,
      ])}
      image={<ListCover size={PICKER_COVER_SIZE} source={list.cover} />}
      isChecked={isSelected}
      isDisabled={isFull}
      onPress={onPress}
      title={list.name}
    >
      <VisibilityCaption prefix={countLabel} visibility={list.visibility} />
      {notice && (
        <ThemedText color="warningFg" variant="captionLarge">
          {notice}
        </ThemedText>
      )}
    </CheckboxRow>
  );
}
