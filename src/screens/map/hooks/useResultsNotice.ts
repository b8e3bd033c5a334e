import { useNavigation } from '@react-navigation/native';
import { hasFilters, NO_FILTERS } from '../../../domain/tagFilters';
import { buildResultsNotice, type Notice } from '../resultsNotice';
import type { MapController } from './useMapController';

/** Returns the notice that replaces the carousel or the list, if any. */
export function useResultsNotice(controller: MapController): Notice | null {
  const navigation = useNavigation();
  const { results, filters, setFilters } = controller;

  if (controller.hasFirstTagPrompt) {
    return {
      icon: 'map-marker-plus',
      title: 'Long-press anywhere to tag your first place',
      action: { label: 'Import places', onPress: () => navigation.navigate('Import') },
    };
  }
  if (results.mode === 'browse' && !controller.isListVisible) {
    // Over the map, a status pill describes an empty area.
    return null;
  }
  const clearFilters = hasFilters(filters) ? () => setFilters(NO_FILTERS) : undefined;
  return buildResultsNotice(results, { ...controller, clearFilters });
}
