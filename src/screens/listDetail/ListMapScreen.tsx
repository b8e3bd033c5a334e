import type { StaticScreenProps } from '@react-navigation/native';
import { ExpandedListMap } from './components/ExpandedListMap';
import { UnloadedList } from './components/UnloadedList';
import { useListDetail } from './hooks/useListDetail';

type ListMapScreenProps = StaticScreenProps<ReactNavigation.RootParamList['ListMap']>;

export function ListMapScreen({ route }: ListMapScreenProps) {
  const detail = useListDetail(route.params.listId);
  return detail.status === 'ready' ? (
    <ExpandedListMap {...detail} />
  ) : (
    <UnloadedList state={detail} />
  );
}
