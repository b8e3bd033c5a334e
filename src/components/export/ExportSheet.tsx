import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatQuantity } from '../../domain/formatting';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectIsFirstPullPending, selectUnsentRecordCount } from '../../store/queueSelectors';
import { selectHasOwnTags } from '../../store/tagSelectors';
import { spacing } from '../../styles/tokens';
import { ModalBottomSheet } from '../common/ModalBottomSheet';
import { OfflineBanner } from '../common/OfflineBanner';
import { OptionRow } from '../common/OptionRow';
import { StatePlaceholder } from '../common/StatePlaceholder';
import { StatusBanner } from '../common/StatusBanner';
import { TextButton } from '../common/TextButton';
import { ARCHIVE_FORMAT, EXPORT_FORMATS } from './exportFormats';
import { useExport } from './useExport';

const TITLE = 'Export my data';

interface ExportSheetProps {
  onClose: () => void;
}

export function ExportSheet({ onClose }: ExportSheetProps) {
  const isOnline = useAppSelector(selectIsOnline);
  const unsentRecordCount = useAppSelector(selectUnsentRecordCount);
  const canExport = useAppSelector(
    state => selectHasOwnTags(state) || selectIsFirstPullPending(state),
  );
  const [selectedFormat, setSelectedFormat] = useState(ARCHIVE_FORMAT);
  const { exportStatus, exportData } = useExport(onClose);

  function renderBanner() {
    if (!isOnline) {
      return <OfflineBanner message="Reconnect to export your data." />;
    }
    if (exportStatus === 'failed') {
      return <StatusBanner hue="danger" icon="alert-circle" title="Couldn't export your data" />;
    }
    return (
      unsentRecordCount > 0 && (
        <StatusBanner
          hue="warning"
          icon="cloud-upload"
          message="An export includes only what has synced."
          title={`${formatQuantity(unsentRecordCount, "change hasn't", "changes haven't")} synced yet`}
        />
      )
    );
  }

  if (!canExport) {
    return (
      <ModalBottomSheet isVisible onClose={onClose} title={TITLE}>
        <StatePlaceholder
          icon="tray-arrow-up"
          message="Once you've tagged a place, you can take it with you from here."
          title="Nothing to export yet"
        />
      </ModalBottomSheet>
    );
  }
  return (
    <ModalBottomSheet
      footer={
        <View style={styles.footer}>
          {renderBanner()}
          <TextButton
            isBusy={exportStatus === 'exporting'}
            isDisabled={!isOnline}
            label={exportStatus === 'failed' ? 'Try again' : 'Export'}
            onPress={() => void exportData(selectedFormat)}
          />
        </View>
      }
      isVisible
      onClose={onClose}
      title={TITLE}
    >
      <View aria-label="Format" role="radiogroup" style={styles.formats}>
        {EXPORT_FORMATS.map(format => (
          <OptionRow
            key={format.extension}
            {...format.appearance}
            isSelected={format === selectedFormat}
            onPress={() => exportStatus !== 'exporting' && setSelectedFormat(format)}
          />
        ))}
      </View>
    </ModalBottomSheet>
  );
}

const styles = StyleSheet.create({
  formats: { gap: spacing.space8 },
  footer: { gap: spacing.space12 },
});
