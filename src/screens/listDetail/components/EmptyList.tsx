import { useNavigation } from '@react-navigation/native';
import { StatePlaceholder } from '../../../components/common/StatePlaceholder';
import { ScreenScaffold } from '../../../components/layout/ScreenScaffold';
import type { LoadedList } from '../hooks/useListDetail';
import { ListSummary } from './ListSummary';
import { ViewerMenu } from './ViewerMenu';

export function EmptyList({ list, tags, isOwn }: LoadedList) {
  const navigation = useNavigation();
  const addPlacesAction = {
    label: 'Add places',
    onPress: () => navigation.navigate('AddPlaces', { listId: list.id }),
  };

  return (
    <ScreenScaffold
      headerRight={!isOwn && <ViewerMenu list={list} variant="inset" />}
      isScrollable
      title=""
    >
      <ListSummary isOwn={isOwn} list={list} tags={tags} />
      <StatePlaceholder
        action={isOwn ? addPlacesAction : undefined}
        icon="map-marker-multiple-outline"
        message={isOwn ? 'Add your own tags, or save any tag that you find.' : undefined}
        title="Nothing in this list yet"
      />
    </ScreenScaffold>
  );
}
