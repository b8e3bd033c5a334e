import { useState } from 'react';
import { PreferenceRow } from '../../../components/common/PreferenceRow';
import { VisibilitySheet } from '../../../components/common/VisibilitySheet';
import { VISIBILITY_APPEARANCE } from '../../../components/tags/tagAppearance';
import { useAppSelector } from '../../../store/hooks';
import { selectDefaultVisibility } from '../../../store/profileSelectors';
import { setDefaultVisibility } from '../../../sync/profileWrites';
import { useSettingWriter } from '../hooks/useSettingWriter';

export function DefaultVisibilityRow() {
  const defaultVisibility = useAppSelector(selectDefaultVisibility);
  const writeSetting = useSettingWriter();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <PreferenceRow
        icon="eye-outline"
        onPress={() => setIsSheetVisible(true)}
        title="Default visibility"
        value={VISIBILITY_APPEARANCE[defaultVisibility].label}
      />
      <VisibilitySheet
        description="New tags start with this. Your existing tags don't change."
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSelect={visibility => writeSetting(setDefaultVisibility(visibility))}
        title="Default visibility"
        value={defaultVisibility}
      />
    </>
  );
}
