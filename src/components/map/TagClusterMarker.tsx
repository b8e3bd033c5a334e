import { StyleSheet, View } from 'react-native';
import { formatQuantity } from '../../domain/formatting';
import type { Coordinates } from '../../domain/geometry';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../styles/ThemeProvider';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { ThemedText } from '../common/ThemedText';
import { MARKER_Z_INDEX } from './markerLayers';

const HALO_WIDTH = 5;

interface TagClusterMarkerProps {
  position: Coordinates;
  tagCount: number;
  /** Raises the cluster above the selected pin, whose transparent base would take its touches. */
  hasSelectedTag?: boolean;
  onPress: () => void;
}

export function TagClusterMarker({
  position,
  tagCount,
  hasSelectedTag = false,
  onPress,
}: TagClusterMarkerProps) {
  const { MapMarker } = useServices();
  const theme = useTheme();
  const styles = useThemedStyles(buildStyles);
  const countLabel = tagCount < 100 ? String(tagCount) : '99+';
  const size = getClusterDiameter(tagCount) + 2 * HALO_WIDTH;

  return (
    <MapMarker
      position={position}
      width={size}
      height={size}
      anchor="center"
      zIndex={hasSelectedTag ? MARKER_Z_INDEX.selectedCluster : MARKER_Z_INDEX.cluster}
      appearanceKey={`${theme.name},${countLabel}`}
      accessibilityLabel={`Group of ${formatQuantity(tagCount, 'tag')}`}
      onPress={onPress}
    >
      <View style={[styles.halo, { width: size, height: size }]}>
        <View style={styles.circle}>
          <ThemedText variant="headingSmall" color="fgInverse" allowFontScaling={false}>
            {countLabel}
          </ThemedText>
        </View>
      </View>
    </MapMarker>
  );
}

export function getClusterDiameter(tagCount: number): number {
  if (tagCount < 10) {
    return 36;
  }
  return tagCount < 100 ? 44 : 52;
}

const buildStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    halo: {
      backgroundColor: colors.clusterHalo,
      borderRadius: radii.radiusFull,
      padding: HALO_WIDTH,
    },
    circle: {
      alignItems: 'center',
      backgroundColor: colors.bgInverse,
      borderRadius: radii.radiusFull,
      flex: 1,
      justifyContent: 'center',
    },
  });
