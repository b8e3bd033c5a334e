import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CircleIconButton } from '../../components/common/CircleIconButton';
import { ScreenScaffold } from '../../components/layout/ScreenScaffold';
import { SyncStatusBanner } from '../../components/layout/SyncStatusBanner';
import { ListFormSheet } from '../../components/lists/ListFormSheet';
import { NEW_LIST_VALUES } from '../../domain/listForm';
import { addList } from '../../sync/listWrites';
import { ListGrid } from './components/ListGrid';

export function ListsScreen() {
  const navigation = useNavigation();
  const [isFormVisible, setIsFormVisible] = useState(false);
  const openForm = () => setIsFormVisible(true);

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
      <ListFormSheet
        buildWrite={addList}
        hasVisibilityOptions
        isVisible={isFormVisible}
        onClose={() => setIsFormVisible(false)}
        onSaved={listId => navigation.navigate('ListDetail', { listId })}
        submitLabel="Create list"
        title="New list"
        values={NEW_LIST_VALUES}
      />
    </ScreenScaffold>
  );
}
