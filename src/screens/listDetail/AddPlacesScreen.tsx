import type { StaticScreenProps } from '@react-navigation/native';
import { useAppSelector } from '../../store/hooks';
import { selectOwnList } from '../../store/listSelectors';
import { TagPicker } from './components/TagPicker';
import { UnloadedList } from './components/UnloadedList';

type AddPlacesScreenProps = StaticScreenProps<ReactNavigation.RootParamList['AddPlaces']>;

export function AddPlacesScreen({ route }: AddPlacesScreenProps) {
  const list = useAppSelector(state => selectOwnList(state, route.params.listId));
  return list ? <TagPicker list={list} /> : <UnloadedList state={{ status: 'unavailable' }} />;
}
