import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CircleIconButton } from '../../components/common/CircleIconButton';
import { ModalBottomSheet } from '../../components/common/ModalBottomSheet';
import { ScreenScaffold } from '../../components/layout/ScreenScaffold';
import { SyncStatusBanner } from '../../components/layout/SyncStatusBanner';
import { ListForm } from '../../components/lists/ListForm';
import { useListWrite } from '../../components/lists/useListWrite';
import type { ListFields } from '../../domain/list';
import { NEW_LIST_VALUES } from '../../domain/listForm';
import { addList } from '../../sync/listWrites';
import { ListGrid } from './components/ListGrid';

export function ListsScreen() {
  const navigation = useNavigation();
  const runListWrite = useListWrite();
  const [isFormVisible, setIsFormVisible] = useState(false);
  const openForm = () => setIsFormVisible(true);
  const closeForm = () => setIsFormVisible(false);

  function createList(fields: ListFields) {
    return runListWrite(addList(fields), listId => {
      closeForm();
      navigation.navigate('ListDetail', { listId });
    });
  }

  return (
    <ScreenScaffold
      banner={<SyncStatusBanner />}
      headerRight={
        <CircleIconButton icon="plus" label="New list" onPress={openForm} variant="accent" />
      }
      title="Lists"
      variant="tab"
    >
      <ListGrid onCreatePress={openForm} />
      <ModalBottomSheet isVisible={isFormVisible} onClose={closeForm} title="New list">
        <ListForm
          hasVisibilityOptions
          initialValues={NEW_LIST_VALUES}
          onSubmit={createList}
          submitLabel="Create list"
        />
      </ModalBottomSheet>
    </ScreenScaffold>
  );
}
