import { useState } from 'react';
import { ConfirmationDialog } from '../../../components/common/ConfirmationDialog';
import { PreferenceRow } from '../../../components/common/PreferenceRow';
import { useToast } from '../../../components/common/ToastProvider';
import { formatQuantity } from '../../../domain/formatting';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectUnsentRecordCount } from '../../../store/queueSelectors';
import { signOut } from '../../../store/sessionThunks';

export function SignOutRow() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const unsentRecordCount = useAppSelector(selectUnsentRecordCount);
  const hasUnsentRecords = unsentRecordCount > 0;
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function endSession() {
    setIsDialogVisible(false);
    dispatch(signOut()).catch(() => showToast("Couldn't sign out. Please try again."));
  }

  // The queue can become empty while the dialog is open.
  const dialogText = hasUnsentRecords
    ? {
        title: 'Sign out with unsynced changes?',
        message: `${formatQuantity(unsentRecordCount, 'change')} saved only on this phone will be lost.`,
      }
    : { title: 'Sign out?', message: 'All of your changes have now synced.' };

  return (
    <>
      <PreferenceRow
        hasChevron={false}
        icon="logout"
        onPress={hasUnsentRecords ? () => setIsDialogVisible(true) : endSession}
        title="Sign out"
      />
      <ConfirmationDialog
        {...dialogText}
        confirmLabel="Sign out"
        isDestructive={hasUnsentRecords}
        isVisible={isDialogVisible}
        onCancel={() => setIsDialogVisible(false)}
        onConfirm={endSession}
      />
    </>
  );
}
