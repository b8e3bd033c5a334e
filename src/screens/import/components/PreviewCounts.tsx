import type { ImportSummary } from '../../../api/generated';
import { PreferenceGroup } from '../../../components/common/PreferenceGroup';
import { formatQuantity } from '../../../domain/formatting';
import { formatUnlocatedCount } from '../noticeDescriptions';
import { CaptionedRow } from './CaptionedRow';

interface PreviewCountsProps {
  summary: ImportSummary;
}

export function PreviewCounts({ summary }: PreviewCountsProps) {
  const { newCount, listCount, unlocatedCount } = summary;
  return (
    <PreferenceGroup>
      {newCount > 0 && (
        <CaptionedRow
          caption="Ready to add to your map"
          hue="success"
          icon="map-marker-plus-outline"
          title={formatQuantity(newCount, 'new place')}
        />
      )}
      {listCount > 0 && (
        <CaptionedRow
          caption="One for each layer, group or file"
          hue="accent"
          icon="bookmark-multiple-outline"
          title={formatQuantity(listCount, 'list')}
        />
      )}
      {unlocatedCount > 0 && (
        <CaptionedRow
          caption="You can place the pins afterwards"
          hue="warning"
          icon="map-marker-question-outline"
          title={formatUnlocatedCount(unlocatedCount)}
        />
      )}
    </PreferenceGroup>
  );
}
