import type { StaticScreenProps } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { toApiError } from '../../api/apiErrors';
import { QueryErrorPlaceholder } from '../../components/common/QueryErrorPlaceholder';
import { SkeletonBlock } from '../../components/common/SkeletonBlock';
import { SkeletonGroup } from '../../components/common/SkeletonGroup';
import { StatePlaceholder } from '../../components/common/StatePlaceholder';
import { ScreenScaffold } from '../../components/layout/ScreenScaffold';
import { radii, spacing } from '../../styles/tokens';
import { ImportPreview } from './components/ImportPreview';
import { ImportProgress } from './components/ImportProgress';
import { ImportResult } from './components/ImportResult';
import { usePolledImport } from './hooks/usePolledImport';

type ImportDetailScreenProps = StaticScreenProps<ReactNavigation.RootParamList['ImportDetail']>;

export function ImportDetailScreen({ route }: ImportDetailScreenProps) {
  const importQuery = usePolledImport(route.params.importId);
  const { data: importDetail, error } = importQuery;

  if (toApiError(error).kind === 'notFound') {
    return (
      <ScreenScaffold isScrollable title="Import places">
        <StatePlaceholder
          hue="warning"
          icon="timer-sand-complete"
          message="Go back and choose the file again."
          title="This import has expired"
        />
      </ScreenScaffold>
    );
  }
  if (!importDetail) {
    return (
      <ScreenScaffold isScrollable title="Import places">
        {error ? <QueryErrorPlaceholder query={importQuery} /> : <ImportSkeleton />}
      </ScreenScaffold>
    );
  }
  switch (importDetail.status) {
    case 'previewed':
      return <ImportPreview importDetail={importDetail} />;
    case 'running':
    case 'failed':
      return <ImportProgress summary={importDetail} />;
    case 'completed':
      return <ImportResult importDetail={importDetail} />;
  }
}

function ImportSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <SkeletonBlock height={72} radius={radii.radius24} width={72} />
      <SkeletonBlock height={26} width={220} />
      <SkeletonBlock height={16} width={140} />
      <SkeletonBlock height={120} radius={radii.radius20} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.space16, paddingTop: spacing.space8 },
});
