import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { PreferenceGroup } from '../../../components/common/PreferenceGroup';
import { PreferenceRow } from '../../../components/common/PreferenceRow';
import { VisibilitySheet } from '../../../components/common/VisibilitySheet';
import { ListPickerSheet } from '../../../components/lists/ListPickerSheet';
import { VISIBILITY_APPEARANCE } from '../../../components/tags/tagAppearance';
import { formatQuantity } from '../../../domain/formatting';
import type { TagFormValues } from '../../../domain/tagForm';
import { useAppSelector } from '../../../store/hooks';
import { selectOwnLists } from '../../../store/listSelectors';

export function SharingFields() {
  const { control } = useFormContext<TagFormValues>();
  const { field: visibilityField } = useController({ control, name: 'visibility' });
  const { field: listIdsField } = useController({ control, name: 'listIds' });
  const selectedLists = useAppSelector(selectOwnLists).filter(list =>
    listIdsField.value.includes(list.id),
  );
  const [visibleSheet, setVisibleSheet] = useState<'visibility' | 'lists' | null>(null);
  const { icon, label } = VISIBILITY_APPEARANCE[visibilityField.value];

  return (
    <>
      <PreferenceGroup>
        <PreferenceRow
          icon={icon}
          onPress={() => setVisibleSheet('visibility')}
          title="Visibility"
          value={label}
        />
        <PreferenceRow
          icon="bookmark-multiple-outline"
          onPress={() => setVisibleSheet('lists')}
          title="Add to lists"
          value={
            selectedLists.length > 1
              ? formatQuantity(selectedLists.length, 'list')
              : selectedLists[0]?.name
          }
        />
      </PreferenceGroup>
      <VisibilitySheet
        isVisible={visibleSheet === 'visibility'}
        onClose={() => setVisibleSheet(null)}
        onSelect={visibilityField.onChange}
        value={visibilityField.value}
      />
      <ListPickerSheet
        isVisible={visibleSheet === 'lists'}
        onClose={() => setVisibleSheet(null)}
        onConfirm={listIdsField.onChange}
        selectedListIds={listIdsField.value}
        tagVisibility={visibilityField.value}
      />
    </>
  );
}
