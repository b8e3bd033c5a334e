import { StyleSheet, View } from 'react-native';
import type { ImportSummary } from '../../../api/generated';
import { OutlinedCard } from '../../../components/common/OutlinedCard';
import { ThemedText } from '../../../components/common/ThemedText';
import { OfflineActionsBanner } from '../../../components/layout/OfflineActionsBanner';
import { ScreenIntroduction } from '../../../components/layout/ScreenIntroduction';
import { ScreenScaffold } from '../../../components/layout/ScreenScaffold';
import { formatQuantity } from '../../../domain/formatting';
import { spacing } from '../../../styles/tokens';
import { ConfirmImportButton } from './ConfirmImportButton';
import { ProgressBar } from './ProgressBar';

interface ImportProgressProps {
  summary: ImportSummary;
}

/** Shows an import that is running, or that failed and can resume. */
export function ImportProgress({ summary }: ImportProgressProps) {
  const { id, fileName, importedCount, newCount, visibility } = summary;
  const hasFailed = summary.status === 'failed';
  const percent = newCount === 0 ? 100 : Math.floor((100 * importedCount) / newCount);

  return (
    <ScreenScaffold
      banner={!hasFailed && <OfflineActionsBanner message="The import is still running." />}
      footer={
        hasFailed && <ConfirmImportButton importId={id} label="Try again" visibility={visibility} />
      }
      isScrollable
      title="Import places"
    >
      {hasFailed ? (
        <ScreenIntroduction
          hue="danger"
          icon="alert-circle-outline"
          message="What's been imported is safe. Trying again picks up where it stopped."
          title="The import didn't finish"
        />
      ) : (
        <ScreenIntroduction
          icon="progress-download"
          message="You can leave this screen. Places appear on your map as they arrive."
          title="Importing your places"
        />
      )}
      <OutlinedCard style={styles.card}>
        <View style={styles.titleRow}>
          <ThemedText numberOfLines={1} style={styles.fileName} variant="controlMedium">
            {fileName}
          </ThemedText>
          <ThemedText variant="controlMedium">{percent}%</ThemedText>
        </View>
        <ProgressBar label="Import progress" percent={percent} />
        <ThemedText color="fgSecondary" variant="captionLarge">
          {importedCount.toLocaleString('en')} of {formatQuantity(newCount, 'place')}
        </ThemedText>
      </OutlinedCard>
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.space12, padding: spacing.space16 },
  titleRow: { flexDirection: 'row', gap: spacing.space12 },
  fileName: { flex: 1 },
});
