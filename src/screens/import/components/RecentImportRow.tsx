import { useNavigation } from '@react-navigation/native';
import type { ImportSummary } from '../../../api/generated';
import { formatQuantity, formatRelativeTime, joinMetadata } from '../../../domain/formatting';
import { usePolledImport } from '../hooks/usePolledImport';
import { useUnlocatedPlaces } from '../hooks/useUnlocatedPlaces';
import { formatUnlocatedCount } from '../noticeDescriptions';
import { CaptionedRow, type CaptionedRowProps } from './CaptionedRow';

interface RecentImportRowProps {
  summary: ImportSummary;
}

export function RecentImportRow({ summary }: RecentImportRowProps) {
  const navigation = useNavigation();
  const canChange = summary.status === 'running' || summary.unlocatedCount > 0;
  const { data: importDetail } = usePolledImport(summary.id, canChange);
  const unlocatedPlaces = useUnlocatedPlaces(importDetail);

  return (
    <CaptionedRow
      {...describeImport(importDetail ?? summary, unlocatedPlaces.length)}
      onPress={() => navigation.navigate('ImportDetail', { importId: summary.id })}
      title={summary.fileName}
    />
  );
}

function describeImport(
  { status, importedCount, createdAt }: ImportSummary,
  unlocatedCount: number,
): Pick<CaptionedRowProps, 'icon' | 'hue' | 'caption'> {
  if (status === 'running') {
    return { icon: 'progress-download', hue: 'accent', caption: 'Importing…' };
  }
  if (status === 'failed') {
    return { icon: 'alert-circle-outline', hue: 'danger', caption: "Didn't finish" };
  }
  if (unlocatedCount > 0) {
    const caption = formatUnlocatedCount(unlocatedCount);
    return { icon: 'map-marker-question-outline', hue: 'warning', caption };
  }
  const result = `${formatQuantity(importedCount, 'place')} imported`;
  return {
    icon: 'check',
    hue: 'success',
    caption: joinMetadata([result, formatRelativeTime(createdAt)]),
  };
}
