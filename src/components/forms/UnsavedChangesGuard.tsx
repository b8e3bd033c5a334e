import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { DiscardChangesDialog } from './DiscardChangesDialog';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
}

/** While `hasChanges` is true, asks before any navigation that would close the screen. */
export function UnsavedChangesGuard({ hasChanges }: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) {
    return null;
  }
  return (
    <DiscardChangesDialog
      isVisible
      onCancel={() => setBlockedAction(null)}
      onDiscard={() => navigation.dispatch(blockedAction)}
    />
  );
}
