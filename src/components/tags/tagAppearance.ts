import type { Category, Visibility, VisitStatus } from '../../api/generated';
import { getCategoryLabel } from '../../domain/taxonomy';
import type { Hue } from '../../styles/colors';
import type { IconName } from '../common/Icon';

/** A hue always comes with an icon, so that no meaning depends on color alone. */
export interface Appearance {
  label: string;
  icon: IconName;
  hue: Hue;
}

export const CATEGORY_APPEARANCE: Record<Category, Appearance> = {
  restaurant: {
    label: getCategoryLabel('restaurant'),
    icon: 'silverware-fork-knife',
    hue: 'restaurant',
  },
  place: { label: getCategoryLabel('place'), icon: 'map-marker', hue: 'place' },
  historical: { label: getCategoryLabel('historical'), icon: 'bank', hue: 'historical' },
};

export const VISIBILITY_APPEARANCE: Record<Visibility, Appearance & { description: string }> = {
  public: { label: 'Public', icon: 'earth', hue: 'info', description: 'Anyone on Pinfolio' },
  friends: {
    label: 'Friends',
    icon: 'account-multiple',
    hue: 'success',
    description: 'You and your friends',
  },
  private: { label: 'Private', icon: 'lock', hue: 'neutral', description: 'Only you' },
};

export const VISIT_STATUS_APPEARANCE: Record<VisitStatus, Appearance> = {
  visited: { label: 'Been', icon: 'check-circle', hue: 'success' },
  planned: { label: 'Want to go', icon: 'flag-variant', hue: 'warning' },
};

export const SYNC_STATE_APPEARANCE: Record<'pending' | 'failed', Appearance> = {
  pending: { label: 'Pending', icon: 'cloud-upload', hue: 'neutral' },
  failed: { label: 'Sync failed', icon: 'cloud-alert', hue: 'danger' },
};
