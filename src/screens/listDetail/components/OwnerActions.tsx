import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListWithTags } from '../../../api/listsApi';
import { ConfirmationDialog } from '../../../components/common/ConfirmationDialog';
import { useToast } from '../../../components/common/ToastProvider';
import { VisibilitySheet } from '../../../components/common/VisibilitySheet';
import { useLocalWrite } from '../../../components/forms/useLocalWrite';
import { ListFormSheet } from '../../../components/lists/ListFormSheet';
import { VISIBILITY_APPEARANCE } from '../../../components/tags/tagAppearance';
import { spacing } from '../../../styles/tokens';
import { removeList, setListFields } from '../../../sync/listWrites';
import { useListSharing } from '../hooks/useListSharing';
import { ActionTile } from './ActionTile';
import { LessVisibleTagsDialog } from './LessVisibleTagsDialog';

export function OwnerActions({ list, tags }: ListWithTags) {
  const navigation = useNavigation();
  const runLocalWrite = useLocalWrite();
  const showToast = useToast();
  const sharing = useListSharing(list, tags);
  const [openPrompt, setOpenPrompt] = useState<'delete' | 'rename' | null>(null);
  const closePrompt = () => setOpenPrompt(null);
  const visibility = VISIBILITY_APPEARANCE[list.visibility];

  function deleteList() {
    // Leaving first keeps the screen from requesting the list that has left the store.
    closePrompt();
    navigation.goBack();
    void runLocalWrite(removeList(list.id), () => showToast('List deleted'));
  }

  return (
    <View style={styles.tiles}>
      <ActionTile
        accessibilityLabel={`Visibility, ${visibility.label}`}
        icon={visibility.icon}
        label={visibility.label}
        onPress={sharing.startVisibilityChange}
      />
      <ActionTile icon="pencil-outline" label="Rename" onPress={() => setOpenPrompt('rename')} />
      <ActionTile icon="export-variant" label="Share" onPress={sharing.startSharing} />
      <ActionTile
        color="dangerFg"
        icon="trash-can-outline"
        label="Delete"
        onPress={() => setOpenPrompt('delete')}
      />

      <VisibilitySheet
        description={
          sharing.visibilitySheetPurpose === 'share'
            ? 'This list is Private. Choose who can open your link.'
            : undefined
        }
        isVisible={sharing.visibilitySheetPurpose !== null}
        onClose={sharing.closeVisibilitySheet}
        onSelect={sharing.selectVisibility}
        value={list.visibility}
      />
      {sharing.tagsDialogPurpose !== null && (
        <LessVisibleTagsDialog
          isSharing={sharing.tagsDialogPurpose === 'share'}
          list={list}
          onCancel={sharing.closeTagsDialog}
          onContinue={sharing.completeTagsDialog}
          tags={tags}
        />
      )}
      {openPrompt === 'rename' && (
        <ListFormSheet
          onClose={closePrompt}
          onSubmit={({ name, description }) =>
            runLocalWrite(setListFields(list.id, { name, description }), closePrompt)
          }
          submitLabel="Save"
          title="Rename list"
          values={{
            name: list.name,
            description: list.description ?? '',
            visibility: list.visibility,
          }}
        />
      )}
      <ConfirmationDialog
        confirmLabel="Delete list"
        isVisible={openPrompt === 'delete'}
        message="Its tags stay on your map."
        onCancel={closePrompt}
        onConfirm={deleteList}
        title="Delete this list?"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.space8,
    marginVertical: spacing.space4,
  },
});
