import { formatDistance } from '../../domain/distance';
import { joinMetadata } from '../../domain/formatting';
import type { DisplayTagSummary } from '../../domain/tag';
import { getSubcategoryLabel } from '../../domain/taxonomy';
import {
  SYNC_STATE_APPEARANCE,
  VISIBILITY_APPEARANCE,
  VISIT_STATUS_APPEARANCE,
} from './tagAppearance';

/** Returns the details that a screen reader speaks after the title of a row or card. */
export function buildTagAccessibilityHint(
  tag: DisplayTagSummary,
  distanceMeters: number | null,
): string {
  return joinMetadata([
    getSubcategoryLabel(tag.category, tag.subcategory),
    tag.city,
    distanceMeters !== null && formatDistance(distanceMeters),
    tag.rating !== null && `${tag.rating} of 5 stars`,
    VISIT_STATUS_APPEARANCE[tag.visitStatus].label,
    VISIBILITY_APPEARANCE[tag.visibility].label,
    tag.syncState !== 'synced' && SYNC_STATE_APPEARANCE[tag.syncState].label,
  ]);
}
