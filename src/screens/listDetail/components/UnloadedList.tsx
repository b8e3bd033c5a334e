import { useNavigation } from '@react-navigation/native';
import { QueryErrorPlaceholder } from '../../../components/common/QueryErrorPlaceholder';
import { StatePlaceholder } from '../../../components/common/StatePlaceholder';
import { ScreenScaffold } from '../../../components/layout/ScreenScaffold';
import type { UnloadedListState } from '../hooks/useListDetail';
import { ListDetailSkeleton } from './ListDetailSkeleton';

interface UnloadedListProps {
  state: UnloadedListState;
}

export function UnloadedList({ state }: UnloadedListProps) {
  const navigation = useNavigation();

  if (state.status === 'loading') {
    return <ListDetailSkeleton />;
  }

  return (
    <ScreenScaffold isScrollable title="">
      {state.status === 'failed' ? (
        <QueryErrorPlaceholder query={state.query} />
      ) : (
        <StatePlaceholder
          action={{
            label: 'Back to lists',
            onPress: () => navigation.navigate('Main', { screen: 'Lists' }, { pop: true }),
          }}
          hue="neutral"
          icon="bookmark-off-outline"
          message="It may have been removed, or it isn't shared with you."
          title="This list isn't available"
        />
      )}
    </ScreenScaffold>
  );
}
