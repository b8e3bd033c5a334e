import { useNavigation } from '@react-navigation/native';
import { hasFilters, NO_FILTERS } from '../../../domain/tagFilters';
import { useAppSelector } from '../../../store/hooks';
import { selectIsFirstPullPending } from '../../../store/queueSelectors';
import type { RootState } from '../../../store/storeTypes';
import { selectHasOwnTags } from '../../../store/tagSelectors';
import { buildResultsNotice, type Notice } from '../resultsNotice';
import type { MapController } from './useMapController';

interface ResultsNotice {
  notice: Notice | null;
  isFirstTagPrompt: boolean;
}

function selectIsAccountEmpty(state: RootState): boolean {
  return !selectHasOwnTags(state) && !selectIsFirstPullPending(state);
}

/** Returns the notice that replaces the carousel or the list, if any. */
export function useResultsNotice(controller: MapController): ResultsNotice {
  const navigation = useNavigation();
  const isAccountEmpty = useAppSelector(selectIsAccountEmpty);
  const { results, filters, isListVisible, setFilters, createTag, submitSearch, showArea } =
    controller;
  const isFirstTagPrompt = isAccountEmpty && results.mode === 'browse' && !isListVisible;

  if (isFirstTagPrompt) {
    const notice: Notice = {
      icon: 'map-marker-plus',
      title: 'Long-press anywhere to tag your first place',
      action: { label: 'Import places', onPress: () => navigation.navigate('Import') },
    };
    return { notice, isFirstTagPrompt };
  }
  if (results.mode === 'browse' && !isListVisible) {
    // Over the map, a status pill describes an empty area.
    return { notice: null, isFirstTagPrompt };
  }
  const clearFilters = hasFilters(filters) ? () => setFilters(NO_FILTERS) : undefined;
  const notice = buildResultsNotice(results, { clearFilters, createTag, submitSearch, showArea });
  return { notice, isFirstTagPrompt };
}
