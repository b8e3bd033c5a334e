import { useState } from 'react';
import { ModalBottomSheet } from '../common/ModalBottomSheet';
import type { SheetPanelProps } from '../common/SheetPanel';
import { DiscardChangesDialog } from './DiscardChangesDialog';

interface FormSheetProps extends SheetPanelProps {
  hasChanges: boolean;
}

/** A sheet that is open while it is mounted. If `hasChanges` is true, a dismissal asks first. */
export function FormSheet({ hasChanges, onClose, ...panelProps }: FormSheetProps) {
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <ModalBottomSheet
        {...panelProps}
        isVisible
        onClose={hasChanges ? () => setIsDialogVisible(true) : onClose}
      />
      <DiscardChangesDialog
        isVisible={isDialogVisible}
        onCancel={() => setIsDialogVisible(false)}
        onDiscard={onClose}
      />
    </>
  );
}
