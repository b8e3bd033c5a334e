import { StyleSheet, View } from 'react-native';
import { useLastKnownPosition } from '../../hooks/useLastKnownPosition';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../styles/ThemeProvider';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { MARKER_Z_INDEX } from './markerLayers';

const HALO_DIAMETER = 44;
const DOT_DIAMETER = 18;

export function DevicePositionMarker() {
  const { MapMarker } = useServices();
  const theme = useTheme();
  const styles = useThemedStyles(buildStyles);
  const position = useLastKnownPosition();
  if (position === null) {
    return null;
  }
  return (
    <MapMarker
      position={position}
      width={HALO_DIAMETER}
      height={HALO_DIAMETER}
      anchor="center"
      zIndex={MARKER_Z_INDEX.devicePosition}
      appearanceKey={theme.name}
      accessibilityLabel="Your location"
    >
      <View style={styles.halo}>
        <View style={styles.dot} />
      </View>
    </MapMarker>
  );
}

const buildStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    halo: {
      alignItems: 'center',
      backgroundColor: colors.positionHalo,
      borderRadius: radii.radiusFull,
      height: HALO_DIAMETER,
      justifyContent: 'center',
      width: HALO_DIAMETER,
    },
    dot: {
      backgroundColor: colors.positionFill,
      borderColor: colors.strokeMarker,
      borderRadius: radii.radiusFull,
      borderWidth: 3,
      height: DOT_DIAMETER,
      width: DOT_DIAMETER,
    },
  });
