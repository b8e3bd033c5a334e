import { useNavigation } from '@react-navigation/native';
import { CircleIconButton } from '../../../components/common/CircleIconButton';
import { useShareActions } from '../../../components/sharing/useShareActions';
import { TagOverflowMenu } from '../../../components/tags/TagOverflowMenu';
import type { DisplayTag } from '../../../domain/tag';
import { useAppSelector } from '../../../store/hooks';
import { selectIsTagOnServer } from '../../../store/tagSelectors';

interface TagTopBarActionsProps {
  tag: DisplayTag;
  isOwnTag: boolean;
  variant: 'elevated' | 'inset';
}

export function TagTopBarActions({ tag, isOwnTag, variant }: TagTopBarActionsProps) {
  const navigation = useNavigation();
  const { shareTag } = useShareActions();
  const isOnServer = useAppSelector(state => selectIsTagOnServer(state, tag.id));

  return (
    <>
      {isOwnTag && (
        <CircleIconButton
          icon="pencil-outline"
          label="Edit"
          onPress={() => navigation.navigate('TagEditor', { tagId: tag.id })}
          variant={variant}
        />
      )}
      {tag.visibility !== 'private' && (
        <CircleIconButton
          icon="export-variant"
          isDisabled={!isOnServer}
          label="Share link"
          onPress={() => void shareTag(tag)}
          variant={variant}
        />
      )}
      <TagOverflowMenu onTagRemoved={() => navigation.goBack()} tag={tag} variant={variant} />
    </>
  );
}
