import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ImportDetail } from '../../../api/generated';
import { PreferenceGroup } from '../../../components/common/PreferenceGroup';
import { PreferenceRow } from '../../../components/common/PreferenceRow';
import { TextButton } from '../../../components/common/TextButton';
import { VisibilitySheet } from '../../../components/common/VisibilitySheet';
import { ScreenIntroduction } from '../../../components/layout/ScreenIntroduction';
import { ScreenScaffold } from '../../../components/layout/ScreenScaffold';
import { VISIBILITY_APPEARANCE } from '../../../components/tags/tagAppearance';
import { formatQuantity } from '../../../domain/formatting';
import { ConfirmImportButton } from './ConfirmImportButton';
import { NoticeGroup } from './NoticeGroup';
import { PreviewCounts } from './PreviewCounts';

interface ImportPreviewProps {
  importDetail: ImportDetail;
}

export function ImportPreview({ importDetail }: ImportPreviewProps) {
  const navigation = useNavigation();
  const [visibility, setVisibility] = useState(importDetail.visibility);
  const [isVisibilitySheetVisible, setIsVisibilitySheetVisible] = useState(false);
  const { id, fileName, placeCount } = importDetail;
  const confirmLabel = getConfirmLabel(importDetail);

  return (
    <ScreenScaffold
      footer={
        confirmLabel ? (
          <ConfirmImportButton importId={id} label={confirmLabel} visibility={visibility} />
        ) : (
          <TextButton label="Choose another file" onPress={() => navigation.goBack()} />
        )
      }
      isScrollable
      title="Import places"
    >
      <ScreenIntroduction
        icon={placeCount > 0 ? 'map-marker-multiple-outline' : 'map-marker-off-outline'}
        message={placeCount > 0 ? `In ${fileName}` : `${fileName} has no saved places or pins.`}
        title={placeCount > 0 ? `${formatQuantity(placeCount, 'place')} found` : 'No places found'}
      />
      {confirmLabel !== null && (
        <>
          <PreviewCounts summary={importDetail} />
          <PreferenceGroup>
            <PreferenceRow
              icon={VISIBILITY_APPEARANCE[visibility].icon}
              onPress={() => setIsVisibilitySheetVisible(true)}
              title="Visibility"
              value={VISIBILITY_APPEARANCE[visibility].label}
            />
          </PreferenceGroup>
        </>
      )}
      <NoticeGroup importDetail={importDetail} />
      <VisibilitySheet
        description="Applies to the new places and lists, notes included. Any that the file marks as more private stay that way."
        isVisible={isVisibilitySheetVisible}
        onClose={() => setIsVisibilitySheetVisible(false)}
        onSelect={setVisibility}
        value={visibility}
      />
    </ScreenScaffold>
  );
}

/** Returns null when confirming would change nothing. */
function getConfirmLabel({ newCount, unlocatedCount, listCount }: ImportDetail): string | null {
  if (newCount > 0) {
    return `Import ${formatQuantity(newCount, 'place')}`;
  }
  if (unlocatedCount > 0) {
    return 'Add locations';
  }
  return listCount > 0 ? 'Update lists' : null;
}
