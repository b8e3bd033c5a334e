import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { DisplayTag } from '../../domain/tag';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCurrentUserId } from '../../store/profileSelectors';
import { setTagFields } from '../../sync/tagWrites';
import { OverflowMenu } from '../common/OverflowMenu';
import type { MenuItem } from '../common/PopupMenu';
import { useToast } from '../common/ToastProvider';
import { useModeration } from '../moderation/ModerationContext';
import { DeleteTagDialog } from './DeleteTagDialog';
import { VISIT_STATUS_APPEARANCE } from './tagAppearance';

interface TagOverflowMenuProps {
  tag: DisplayTag;
  variant?: 'plain' | 'elevated' | 'inset';
  /** Called when the user deletes the tag or blocks its owner. */
  onTagRemoved?: () => void;
}

export function TagOverflowMenu({ tag, variant, onTagRemoved }: TagOverflowMenuProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { buildModerationItems } = useModeration();
  const isOwnTag = useAppSelector(selectCurrentUserId) === tag.ownerId;
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);

  if (!isOwnTag) {
    const moderationItems = buildModerationItems({
      targetType: 'tag',
      targetId: tag.id,
      owner: tag.owner,
      onBlocked: onTagRemoved,
    });
    return <OverflowMenu items={moderationItems} variant={variant} />;
  }

  const otherVisitStatus = tag.visitStatus === 'visited' ? 'planned' : 'visited';

  function toggleVisitStatus() {
    dispatch(setTagFields([tag.id], { visitStatus: otherVisitStatus })).catch(() =>
      showToast("Couldn't save this change"),
    );
  }

  const ownerItems: MenuItem[] = [
    {
      label: 'Edit',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('TagEditor', { tagId: tag.id }),
    },
    {
      label: `Mark as ${VISIT_STATUS_APPEARANCE[otherVisitStatus].label}`,
      icon: otherVisitStatus === 'visited' ? 'check-circle-outline' : 'flag-variant-outline',
      onPress: toggleVisitStatus,
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      onPress: () => setIsDeleteDialogVisible(true),
      isDestructive: true,
    },
  ];

  return (
    <>
      <OverflowMenu items={ownerItems} variant={variant} />
      <DeleteTagDialog
        isVisible={isDeleteDialogVisible}
        onClose={() => setIsDeleteDialogVisible(false)}
        onConfirm={onTagRemoved}
        tagId={tag.id}
      />
    </>
  );
}
