import { useAppSelector } from '../../store/hooks';
import { selectIsFirstPullPending } from '../../store/queueSelectors';
import { selectHasOwnTags } from '../../store/tagSelectors';
import { ModalBottomSheet } from '../common/ModalBottomSheet';
import { StatePlaceholder } from '../common/StatePlaceholder';
import { ExportForm } from './ExportForm';

interface ExportSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function ExportSheet({ isVisible, onClose }: ExportSheetProps) {
  const canExport = useAppSelector(
    state => selectHasOwnTags(state) || selectIsFirstPullPending(state),
  );
  return (
    <ModalBottomSheet isVisible={isVisible} onClose={onClose} title="Export my data">
      {canExport ? (
        <ExportForm onExported={onClose} />
      ) : (
        <StatePlaceholder
          icon="tray-arrow-up"
          message="Once you've tagged a place, you can take it with you from here."
          title="Nothing to export yet"
        />
      )}
    </ModalBottomSheet>
  );
}
