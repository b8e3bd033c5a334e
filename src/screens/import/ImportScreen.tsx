import { StyleSheet } from 'react-native';
import { useListRecentImportsQuery } from '../../api/importsApi';
import { PreferenceGroup } from '../../components/common/PreferenceGroup';
import { SectionHeading } from '../../components/common/SectionHeading';
import { StatusBanner } from '../../components/common/StatusBanner';
import { TextButton } from '../../components/common/TextButton';
import { ThemedText } from '../../components/common/ThemedText';
import { OfflineActionsBanner } from '../../components/layout/OfflineActionsBanner';
import { ScreenIntroduction } from '../../components/layout/ScreenIntroduction';
import { ScreenScaffold } from '../../components/layout/ScreenScaffold';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../styles/tokens';
import { RecentImportRow } from './components/RecentImportRow';
import { SupportedSources } from './components/SupportedSources';
import { UploadFailureBanner } from './components/UploadFailureBanner';
import { useImportUpload } from './hooks/useImportUpload';

export function ImportScreen() {
  const isOnline = useAppSelector(selectIsOnline);
  const { data: recentImports = [], isError, refetch } = useListRecentImportsQuery();
  const { uploadState, chooseFile } = useImportUpload();

  const footer = (
    <>
      {uploadState.status === 'failed' && <UploadFailureBanner error={uploadState.error} />}
      {uploadState.status === 'uploading' && (
        <StatusBanner
          hue="neutral"
          icon="file-search-outline"
          message={uploadState.fileName}
          title="Looking for places…"
        />
      )}
      <TextButton
        isBusy={uploadState.status === 'uploading'}
        isDisabled={!isOnline}
        label={uploadState.status === 'failed' ? 'Choose another file' : 'Choose file'}
        onPress={() => void chooseFile()}
      />
    </>
  );

  return (
    <ScreenScaffold
      banner={<OfflineActionsBanner message="Reconnect to import places." />}
      footer={footer}
      isScrollable
      title="Import places"
    >
      <ScreenIntroduction
        icon="tray-arrow-down"
        message="Notes, ratings and lists come along. You'll see a preview before anything is added."
        title="Bring your saved places"
      />
      {isError && isOnline && (
        <StatusBanner
          action={{ label: 'Retry', onPress: () => void refetch() }}
          hue="neutral"
          icon="history"
          title="Couldn't load recent imports"
        />
      )}
      {recentImports.length > 0 && (
        <>
          <SectionHeading style={styles.heading} title="Recent imports" />
          <PreferenceGroup>
            {recentImports.map(summary => (
              <RecentImportRow key={summary.id} summary={summary} />
            ))}
          </PreferenceGroup>
          <SectionHeading style={styles.heading} title="What you can import" />
        </>
      )}
      <SupportedSources />
      <ThemedText color="fgSecondary" style={styles.limits} variant="captionLarge">
        Up to 20,000 places and 50 MB a file
      </ThemedText>
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: 0, paddingTop: spacing.space4 },
  limits: { textAlign: 'center' },
});
