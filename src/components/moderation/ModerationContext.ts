import { createContext, useContext } from 'react';
import type { UserSummary } from '../../api/generated';
import type { ReportTarget } from '../../domain/reportForm';
import type { MenuItem } from '../common/PopupMenu';

export interface ModerationTarget extends ReportTarget {
  /** The owner of the tag or list, or the user who is the target. */
  owner: UserSummary;
  onBlocked?: () => void;
}

export interface Moderation {
  /** Returns the Report and Block items of an overflow menu. */
  buildModerationItems: (target: ModerationTarget) => MenuItem[];
}

export const ModerationContext = createContext<Moderation | null>(null);

export function useModeration(): Moderation {
  const moderation = useContext(ModerationContext);
  if (moderation === null) {
    throw new Error('useModeration was called outside a ModerationProvider');
  }
  return moderation;
}
