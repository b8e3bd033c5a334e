import { useMemo, useState } from 'react';
import {
  buildIncrementalIndex,
  type IncrementalIndex,
  updateIncrementalIndex,
} from '../../../domain/incrementalIndex';
import type { DisplayTagSummary } from '../../../domain/tag';
import type { DeviceTags } from './useDeviceTags';

/** Keeps the index of all own tags while a filter is set, so that clearing it builds nothing. */
export function useOwnTagIndex({
  allOwnTags,
  ownTags,
}: DeviceTags): IncrementalIndex<DisplayTagSummary> {
  const [fullIndex, setFullIndex] = useState(() => buildIncrementalIndex(allOwnTags));
  if (fullIndex.points !== allOwnTags) {
    setFullIndex(updateIncrementalIndex(fullIndex, allOwnTags));
  }
  const isFiltered = ownTags.length < allOwnTags.length;
  const filteredIndex = useMemo(
    () => (isFiltered ? buildIncrementalIndex(ownTags) : null),
    [isFiltered, ownTags],
  );
  return filteredIndex ?? fullIndex;
}
