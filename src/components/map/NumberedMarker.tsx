import type { Coordinates } from '../../domain/geometry';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../styles/ThemeProvider';
import { ThemedText } from '../common/ThemedText';
import { getPinSize, PinShape } from './PinShape';
import { MARKER_Z_INDEX } from './markerLayers';

const DIAMETER = 32;

interface NumberedMarkerProps {
  position: Coordinates;
  number: number;
  title: string;
  onPress?: () => void;
}

export function NumberedMarker({ position, number, title, onPress }: NumberedMarkerProps) {
  const { MapMarker } = useServices();
  const theme = useTheme();
  return (
    <MapMarker
      {...getPinSize(DIAMETER)}
      position={position}
      anchor="bottom"
      zIndex={MARKER_Z_INDEX.pin}
      appearanceKey={`${theme.name},${number}`}
      accessibilityLabel={`${title}, pin ${number}`}
      onPress={onPress}
    >
      <PinShape diameter={DIAMETER} fillColor="accentFill">
        <ThemedText
          variant={number < 100 ? 'controlSmall' : 'captionSmall'}
          color="fgOnAccent"
          allowFontScaling={false}
        >
          {number}
        </ThemedText>
      </PinShape>
    </MapMarker>
  );
}
