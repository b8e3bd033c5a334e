import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';

/** The smaller size leaves room for the title and both badges of a row. */
export function useSummaryThumbnailSize(): number {
  return useIsNarrowWindow() ? 72 : 96;
}
