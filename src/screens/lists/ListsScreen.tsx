import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CircleIconButton } from '../../components/common/CircleIconButton';
import { useLocalWrite } from '../../components/forms/useLocalWrite';
import { ScreenScaffold } from '../../components/layout/ScreenScaffold';
import { SyncStatusBanner } from '../../components/layout/SyncStatusBanner';
import { ListFormSheet } from '../../components/lists/ListFormSheet';
import type { ListFields } from '../../domain/list';
import { NEW_LIST_VALUES } from '../../domain/listForm';
import { addList } from '../../sync/listWrites';
import { ListGrid } from './components/ListGrid';

export function ListsScreen() {
  const navigation = useNavigation();
  const runLocalWrite = useLocalWrite();
  const [isFormVisible, setIsFormVisible] = useState(false);
  const openForm = () => setIsFormVisible(true);
  const closeForm = () => setIsFormVisible(false);

  function createList(fields: ListFields) {
    return runLocalWrite(addList(fields), listId => {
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
      {isFormVisible && (
        <ListFormSheet
          hasVisibilityOptions
          onClose={closeForm}
          onSubmit={createList}
          submitLabel="Create list"
          title="New list"
          values={NEW_LIST_VALUES}
        />
      )}
    </ScreenScaffold>
  );
}
