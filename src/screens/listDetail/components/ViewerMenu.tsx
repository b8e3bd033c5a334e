import { useNavigation } from '@react-navigation/native';
import { OverflowMenu } from '../../../components/common/OverflowMenu';
import { useModeration } from '../../../components/moderation/ModerationContext';
import { useShareActions } from '../../../components/sharing/useShareActions';
import type { DisplayList } from '../../../domain/list';

interface ViewerMenuProps {
  list: DisplayList;
  variant: 'elevated' | 'inset';
}

/** The overflow menu of another user's list. */
export function ViewerMenu({ list, variant }: ViewerMenuProps) {
  const navigation = useNavigation();
  const { buildModerationItems } = useModeration();
  const { shareList } = useShareActions();

  return (
    <OverflowMenu
      items={[
        { label: 'Share link', icon: 'export-variant', onPress: () => void shareList(list) },
        ...buildModerationItems({
          targetType: 'list',
          targetId: list.id,
          owner: list.owner,
          onBlocked: () => navigation.goBack(),
        }),
      ]}
      variant={variant}
    />
  );
}
