import { type NavigationAction, StackActions, useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { PreferenceGroup } from '../../../components/common/PreferenceGroup';
import { PreferenceRow } from '../../../components/common/PreferenceRow';
import { DeleteTagDialog } from '../../../components/tags/DeleteTagDialog';

interface DeleteTagButtonProps {
  tagId: string;
  /** Receives the action that closes the editor and the deleted tag's detail screen. */
  onLeave: (action: NavigationAction) => void;
}

export function DeleteTagButton({ tagId, onLeave }: DeleteTagButtonProps) {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const isOpenedFromDetail = useNavigationState(state => state.routes.at(-2)?.name === 'TagDetail');

  return (
    <>
      <PreferenceGroup>
        <PreferenceRow
          hasChevron={false}
          icon="trash-can-outline"
          isDestructive
          onPress={() => setIsDialogVisible(true)}
          title="Delete tag"
        />
      </PreferenceGroup>
      <DeleteTagDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        onConfirm={() => onLeave(StackActions.pop(isOpenedFromDetail ? 2 : 1))}
        tagId={tagId}
      />
    </>
  );
}
