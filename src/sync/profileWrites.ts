import type { CurrentUser, Visibility } from '../api/generated';
import { requireProfile } from '../store/profileSelectors';
import type { AppThunk } from '../store/storeTypes';
import { editFields, queueChanges } from './recordEdits';

export function setTheme(theme: CurrentUser['theme']): AppThunk<Promise<void>> {
  return editProfile({ theme });
}

export function setDefaultVisibility(defaultVisibility: Visibility): AppThunk<Promise<void>> {
  return editProfile({ defaultVisibility });
}

function editProfile(values: Partial<CurrentUser>): AppThunk<Promise<void>> {
  return queueChanges(userData => ({
    profile: editFields(userData, requireProfile(userData), values),
  }));
}
