import { createContext, useContext } from 'react';
import type { DisplayTagSummary } from '../../domain/tag';

type OpenSaveToList = (tag: DisplayTagSummary) => void;

export const SaveToListContext = createContext<OpenSaveToList | null>(null);

/** Returns a stable function that opens the "Save to list" sheet for a tag. */
export function useSaveToList(): OpenSaveToList {
  const openSaveToList = useContext(SaveToListContext);
  if (openSaveToList === null) {
    throw new Error('useSaveToList was called outside a SaveToListProvider');
  }
  return openSaveToList;
}
