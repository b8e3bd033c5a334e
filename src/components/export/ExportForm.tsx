import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatQuantity } from '../../domain/formatting';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectUnsentRecordCount } from '../../store/queueSelectors';
import { spacing } from '../../styles/tokens';
import { OfflineBanner } from '../common/OfflineBanner';
import { OptionRow } from '../common/OptionRow';
import { StatusBanner } from '../common/StatusBanner';
import { TextButton } from '../common/TextButton';
import { ARCHIVE_FORMAT, EXPORT_FORMATS } from './exportFormats';
import { useExport } from './useExport';

interface ExportFormProps {
  onExported: () => void;
}

export function ExportForm({ onExported }: ExportFormProps) {
  const isOnline = useAppSelector(selectIsOnline);
  const unsentRecordCount = useAppSelector(selectUnsentRecordCount);
  const [selectedFormat, setSelectedFormat] = useState(ARCHIVE_FORMAT);
  const { exportStatus, exportData } = useExport(onExported);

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

  return (
    <>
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
      {renderBanner()}
      <TextButton
        isBusy={exportStatus === 'exporting'}
        isDisabled={!isOnline}
        label={exportStatus === 'failed' ? 'Try again' : 'Export'}
        onPress={() => void exportData(selectedFormat)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  formats: { gap: spacing.space8, marginBottom: spacing.space4 },
});
