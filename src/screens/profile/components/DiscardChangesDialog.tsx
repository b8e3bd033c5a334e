import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmationDialog } from '../../../components/common/ConfirmationDialog';

interface DiscardChangesDialogProps {
  hasChanges: boolean;
}

/** While `hasChanges` is true, asks before any navigation that would close the screen. */
export function DiscardChangesDialog({ hasChanges }: DiscardChangesDialogProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) {
    return null;
  }
  return (
    <ConfirmationDialog
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isVisible
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => navigation.dispatch(blockedAction)}
      title="Discard changes?"
    />
  );
}
