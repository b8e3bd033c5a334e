import { useCallback, useEffect, useState } from 'react';
import type { Coordinates } from '../domain/geometry';
import type { SearchArea } from '../domain/searchArea';
import { useServices } from '../services/ServicesContext';
import { selectIsOnline } from '../store/deviceSlice';
import { useAppSelector } from '../store/hooks';

export interface PlaceSearch {
  /** `offline` also stands for any error of the geocoder. */
  status: 'idle' | 'loading' | 'ready' | 'offline';
  /** While `loading`, these are the places of the previous query. */
  places: SearchArea[];
  retry: () => void;
}

interface GeocoderReply {
  query: string;
  status: 'ready' | 'offline';
  places: SearchArea[];
}

const NO_PLACES: SearchArea[] = [];

/** Geocodes `query`, unless it is empty. A reply to an earlier query is discarded. */
export function usePlaceSearch(query: string, bias?: Coordinates | null): PlaceSearch {
  const { geocoder } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [reply, setReply] = useState<GeocoderReply | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const { lat, lng } = bias ?? {};

  useEffect(() => {
    if (query === '' || !isOnline) {
      setReply(null);
      return;
    }
    let isStale = false;
    geocoder
      .searchPlaces(query, lat === undefined || lng === undefined ? undefined : { lat, lng })
      .then(
        places => !isStale && setReply({ query, status: 'ready', places }),
        () => !isStale && setReply({ query, status: 'offline', places: NO_PLACES }),
      );
    return () => {
      isStale = true;
    };
  }, [geocoder, query, lat, lng, isOnline, retryCount]);

  const retry = useCallback(() => {
    setReply(null);
    setRetryCount(count => count + 1);
  }, []);

  if (query === '' || !isOnline) {
    return { status: query === '' ? 'idle' : 'offline', places: NO_PLACES, retry };
  }
  return {
    status: reply?.query === query ? reply.status : 'loading',
    places: reply?.places ?? NO_PLACES,
    retry,
  };
}
