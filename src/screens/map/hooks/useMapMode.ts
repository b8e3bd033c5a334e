import { useCallback, useRef, useState } from 'react';
import type { Coordinates, Viewport } from '../../../domain/geometry';
import type { SearchArea } from '../../../domain/searchArea';
import { parseSearchQuery, type SearchQuery } from '../../../domain/searchQuery';
import { type PositionRequest, usePositionRequest } from '../../../hooks/usePositionRequest';

export interface SearchMode {
  type: 'search';
  query: SearchQuery;
  /** The viewport when the query was submitted. */
  viewport: Viewport;
  /** The suggestion that the user chose for the place part. */
  chosenArea?: SearchArea;
  devicePosition?: Coordinates;
  isWorldwide?: boolean;
}

export type MapMode =
  | { type: 'browse' }
  | { type: 'near'; devicePosition: Coordinates }
  | { type: 'popular' }
  | SearchMode;

/** A mode that starts once the device position is known. */
type PendingMode = { type: 'near' } | SearchMode;

export interface MapModeControls {
  mode: MapMode;
  positionRequest: PositionRequest;
  resetMode: () => void;
  toggleNear: () => void;
  togglePopular: () => void;
  submitSearch: (text: string, chosenArea?: SearchArea) => void;
  /** Repeats the current search without a limit on its area. */
  searchEverywhere: () => void;
}

const BROWSE_MODE: MapMode = { type: 'browse' };

export function useMapMode(viewport: Viewport): MapModeControls {
  const [mode, setMode] = useState<MapMode>(BROWSE_MODE);
  const pendingModeRef = useRef<PendingMode>({ type: 'near' });
  const positionRequest = usePositionRequest(devicePosition =>
    setMode({ ...pendingModeRef.current, devicePosition }),
  );
  const { requestPosition, cancelRequest } = positionRequest;

  const enterMode = useCallback(
    (nextMode: MapMode) => {
      cancelRequest();
      setMode(nextMode);
    },
    [cancelRequest],
  );
  const resetMode = useCallback(() => enterMode(BROWSE_MODE), [enterMode]);

  function enterModeAtDevice(pendingMode: PendingMode) {
    pendingModeRef.current = pendingMode;
    requestPosition();
  }

  function toggleNear() {
    if (mode.type === 'near') {
      resetMode();
    } else {
      enterModeAtDevice({ type: 'near' });
    }
  }

  function togglePopular() {
    enterMode(mode.type === 'popular' ? BROWSE_MODE : { type: 'popular' });
  }

  function submitSearch(text: string, chosenArea?: SearchArea) {
    const search: SearchMode = {
      type: 'search',
      query: parseSearchQuery(text),
      viewport,
      chosenArea,
    };
    if (search.query.text.toLowerCase() === 'near me') {
      enterModeAtDevice({ type: 'near' });
    } else if (search.query.scope === 'device') {
      enterModeAtDevice(search);
    } else {
      enterMode(search);
    }
  }

  function searchEverywhere() {
    if (mode.type === 'search') {
      enterMode({ ...mode, isWorldwide: true });
    }
  }

  return {
    mode,
    positionRequest,
    resetMode,
    toggleNear,
    togglePopular,
    submitSearch,
    searchEverywhere,
  };
}
