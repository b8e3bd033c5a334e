import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { OutlinedCard } from '../../../components/common/OutlinedCard';
import { ScalePressable } from '../../../components/common/ScalePressable';
import { ThemedText } from '../../../components/common/ThemedText';
import { MiniMap } from '../../../components/map/MiniMap';
import type { DisplayTag } from '../../../domain/tag';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';

interface TagLocationCardProps {
  tag: DisplayTag;
}

export function TagLocationCard({
  tag: { id, lat, lng, address, category },
}: TagLocationCardProps) {
  const navigation = useNavigation();
  const styles = useThemedStyles(buildStyles);
  const position = { lat, lng };
  // The address of an unsent tag can be empty: the server fills it in.
  const locationText = address || `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

  function showOnMap() {
    navigation.navigate(
      'Main',
      { screen: 'Map', params: { focus: { tagId: id, position } } },
      { pop: true },
    );
  }

  return (
    <ScalePressable aria-label={`Show on map, ${locationText}`} onPress={showOnMap}>
      <OutlinedCard style={styles.card}>
        <MiniMap category={category} position={position} />
        <View style={styles.addressRow}>
          <ThemedText style={styles.address} variant="controlSmall">
            {locationText}
          </ThemedText>
          <Icon color="fgTertiary" name="chevron-right" size={20} />
        </View>
      </OutlinedCard>
    </ScalePressable>
  );
}

const buildStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { overflow: 'hidden' },
    addressRow: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.space8,
      paddingHorizontal: 14,
      paddingVertical: spacing.space12,
    },
    address: { flex: 1 },
  });
