import { StackActions, useNavigation } from '@react-navigation/native';
import { v4 as generateUuid } from 'uuid';
import { StatePlaceholder } from '../../../components/common/StatePlaceholder';
import { buildEmptyFields, type NewTagPrefill } from '../../../domain/tagForm';
import { useAppSelector } from '../../../store/hooks';
import { selectDefaultVisibility } from '../../../store/profileSelectors';

interface NoAddableTagsPlaceholderProps {
  listId: string;
}

export function NoAddableTagsPlaceholder({ listId }: NoAddableTagsPlaceholderProps) {
  const navigation = useNavigation();
  const defaultVisibility = useAppSelector(selectDefaultVisibility);

  function openEditor() {
    const prefill: NewTagPrefill = {
      newTagId: generateUuid(),
      fields: buildEmptyFields(defaultVisibility),
      listIds: [listId],
    };
    // The editor replaces the picker, so that saving returns to the list.
    navigation.dispatch(StackActions.replace('TagEditor', { prefill }));
  }

  return (
    <StatePlaceholder
      action={{ label: 'Tag a place', onPress: openEditor }}
      icon="map-marker-plus-outline"
      message="Tag a new place, and it goes straight into this list."
      title="No places to add"
    />
  );
}
