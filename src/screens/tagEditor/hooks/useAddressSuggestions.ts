import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useListMapTagsQuery, useSearchTagsQuery } from '../../../api/mapApi';
import {
  type AddressSuggestion,
  buildAddressSuggestions,
  NEARBY_ADDRESS_RADIUS_METERS,
} from '../../../domain/addressSuggestions';
import { buildCircleBbox, type Coordinates, isInsideBbox } from '../../../domain/geometry';
import { foldText } from '../../../domain/textMatching';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePlaceSuggestions } from '../../../hooks/usePlaceSuggestions';
import { useAppSelector } from '../../../store/hooks';
import { selectOwnTags } from '../../../store/tagSelectors';

interface AddressSuggestions {
  suggestions: AddressSuggestion[];
  isOffline: boolean;
}

export function useAddressSuggestions(
  text: string,
  pinPosition: Coordinates | null,
): AddressSuggestions {
  const { status, places } = usePlaceSuggestions(text, pinPosition);
  const query = useDebouncedValue(status === 'idle' ? '' : text.trim());
  const bbox = useMemo(
    () => pinPosition && buildCircleBbox(pinPosition, NEARBY_ADDRESS_RADIUS_METERS),
    [pinPosition],
  );

  // The server's search covers titles and labels but not addresses, which are matched here.
  const { currentData: searchResults = [] } = useSearchTagsQuery(
    query && bbox ? { q: query, bbox } : skipToken,
  );
  const { currentData: otherUsersTags } = useListMapTagsQuery(query && bbox ? { bbox } : skipToken);
  const ownTags = useAppSelector(selectOwnTags);
  const addressMatches = useMemo(() => {
    const foldedQuery = foldText(query);
    if (foldedQuery === '' || bbox === null) {
      return [];
    }
    return [...ownTags, ...(otherUsersTags ?? [])].filter(
      tag => isInsideBbox(tag, bbox) && foldText(tag.address).includes(foldedQuery),
    );
  }, [bbox, otherUsersTags, ownTags, query]);

  return {
    suggestions:
      status === 'idle'
        ? []
        : buildAddressSuggestions([...addressMatches, ...searchResults], places),
    isOffline: status === 'offline',
  };
}
