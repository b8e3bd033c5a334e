import type { StaticScreenProps } from '@react-navigation/native';
import { EmptyList } from './components/EmptyList';
import { ListContent } from './components/ListContent';
import { UnloadedList } from './components/UnloadedList';
import { useListDetail } from './hooks/useListDetail';

type ListDetailScreenProps = StaticScreenProps<ReactNavigation.RootParamList['ListDetail']>;

export function ListDetailScreen({ route }: ListDetailScreenProps) {
  const detail = useListDetail(route.params.listId);

  if (detail.status !== 'ready') {
    return <UnloadedList state={detail} />;
  }
  return detail.tags.length === 0 ? <EmptyList {...detail} /> : <ListContent {...detail} />;
}
