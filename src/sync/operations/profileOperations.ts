import { updateCurrentUser } from '../../api/generated';
import type { ProfileRecord } from '../../store/records';
import { acknowledgeEdit } from '../recordEdits';
import { PRIORITY, type SyncOperation } from './syncOperation';

export function getNextProfileOperation({
  edits: [edit],
}: ProfileRecord): SyncOperation<ProfileRecord> | undefined {
  if (!edit) {
    return undefined;
  }
  return {
    priority: PRIORITY.listsAndProfile,
    async send(options) {
      const { data: user } = await updateCurrentUser({ ...options, body: edit.values });
      return record => acknowledgeEdit({ ...record, base: user }, edit.editedAtMs);
    },
  };
}
