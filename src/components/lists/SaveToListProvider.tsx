import type { ReactNode } from 'react';
import type { DisplayTagSummary } from '../../domain/tag';
import { useSessionState } from '../../hooks/useSessionState';
import { SaveToListContext } from './SaveToListContext';
import { SaveToListSheet } from './SaveToListSheet';

interface SaveToListProviderProps {
  children: ReactNode;
}

/** Holds the one "Save to list" sheet, so that no card or row mounts its own. */
export function SaveToListProvider({ children }: SaveToListProviderProps) {
  const [tag, setTag] = useSessionState<DisplayTagSummary>();

  return (
    <SaveToListContext value={setTag}>
      {children}
      {tag && <SaveToListSheet onClose={() => setTag(null)} tag={tag} />}
    </SaveToListContext>
  );
}
