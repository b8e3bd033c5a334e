import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { UnlocatedPlace, Visibility } from '../../../api/generated';
import { PreferenceGroup } from '../../../components/common/PreferenceGroup';
import { spacing } from '../../../styles/tokens';
import { CaptionedRow } from './CaptionedRow';

interface UnlocatedPlaceRowProps {
  place: UnlocatedPlace;
  visibility: Visibility;
}

export function UnlocatedPlaceRow({ place, visibility }: UnlocatedPlaceRowProps) {
  const navigation = useNavigation();

  function openEditor() {
    const { id: newTagId, listIds, ...fields } = place;
    navigation.navigate('TagEditor', {
      prefill: { newTagId, listIds, fields: { ...fields, visibility } },
    });
  }

  return (
    <View style={styles.container}>
      <PreferenceGroup>
        <CaptionedRow
          caption={place.address || place.note || 'Choose where it is'}
          hue="warning"
          icon="map-marker-question-outline"
          onPress={openEditor}
          title={place.title}
        />
      </PreferenceGroup>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: spacing.space8 } });
