import { useNavigation } from '@react-navigation/native';
import { StatePlaceholder } from '../common/StatePlaceholder';

/** Identical for a deleted and a hidden tag, so that it does not reveal whether the tag exists. */
export function UnavailableTagPlaceholder() {
  const navigation = useNavigation();
  return (
    <StatePlaceholder
      action={{
        label: 'Back to map',
        onPress: () => navigation.navigate('Main', { screen: 'Map' }, { pop: true }),
      }}
      icon="map-marker-question-outline"
      message="It may have been removed, or it isn't shared with you."
      title="This tag isn't available"
    />
  );
}
