import { useNavigation } from '@react-navigation/native';
import { OverflowMenu } from '../../../components/common/OverflowMenu';
import type { MenuItem } from '../../../components/common/PopupMenu';
import { useModeration } from '../../../components/moderation/ModerationContext';
import { useShareActions } from '../../../components/sharing/useShareActions';
import type { DisplayList } from '../../../domain/list';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentUserId } from '../../../store/profileSelectors';

interface ViewerMenuProps {
  list: DisplayList;
  variant: 'elevated' | 'inset';
}

/** The overflow menu of another user's list, or of an own list that has not been pulled yet. */
export function ViewerMenu({ list, variant }: ViewerMenuProps) {
  const navigation = useNavigation();
  const { buildModerationItems } = useModeration();
  const { shareList } = useShareActions();
  const currentUserId = useAppSelector(selectCurrentUserId);

  const items: MenuItem[] = [
    { label: 'Share link', icon: 'export-variant', onPress: () => void shareList(list) },
  ];
  if (list.ownerId !== currentUserId) {
    items.push(
      ...buildModerationItems({
        targetType: 'list',
        targetId: list.id,
        owner: list.owner,
        onBlocked: () => navigation.goBack(),
      }),
    );
  }

  return <OverflowMenu items={items} variant={variant} />;
}
