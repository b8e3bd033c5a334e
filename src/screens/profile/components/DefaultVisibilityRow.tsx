import { useState } from 'react';
import { PreferenceRow } from '../../../components/common/PreferenceRow';
import { VisibilitySheet } from '../../../components/common/VisibilitySheet';
import { useLocalWrite } from '../../../components/forms/useLocalWrite';
import { VISIBILITY_APPEARANCE } from '../../../components/tags/tagAppearance';
import { useAppSelector } from '../../../store/hooks';
import { selectDefaultVisibility } from '../../../store/profileSelectors';
import { setDefaultVisibility } from '../../../sync/profileWrites';

export function DefaultVisibilityRow() {
  const defaultVisibility = useAppSelector(selectDefaultVisibility);
  const runLocalWrite = useLocalWrite();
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
        onSelect={visibility => void runLocalWrite(setDefaultVisibility(visibility))}
        title="Default visibility"
        value={defaultVisibility}
      />
    </>
  );
}
