import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Category } from '../../api/generated';
import { buildCircleBbox, type Coordinates } from '../../domain/geometry';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../styles/ThemeProvider';
import { getPinSize } from './PinShape';
import { PIN_DIAMETERS, TagPin } from './TagPin';
import { ThemedMapView } from './ThemedMapView';
import { useMapCamera } from './useMapCamera';

const RADIUS_METERS = 130;
// The top padding centers the pin's circle, instead of the tip of its tail.
const PADDING = { top: PIN_DIAMETERS.glyph, right: 0, bottom: 0, left: 0 };

interface MiniMapProps {
  position: Coordinates;
  category: Category;
}

/** A still map with one pin. Touches and screen readers skip it, so its parent can be a button. */
export function MiniMap({ position: { lat, lng }, category }: MiniMapProps) {
  const { MapMarker } = useServices();
  const theme = useTheme();
  const { cameraRef, fitBbox } = useMapCamera();

  useEffect(() => {
    fitBbox(buildCircleBbox({ lat, lng }, RADIUS_METERS));
  }, [lat, lng, fitBbox]);

  return (
    <View style={styles.frame} aria-hidden>
      <ThemedMapView
        ref={cameraRef}
        initialBbox={buildCircleBbox({ lat, lng }, RADIUS_METERS)}
        padding={PADDING}
        isInteractive={false}
        style={StyleSheet.absoluteFill}
        accessibilityLabel="Location preview"
      >
        <MapMarker
          {...getPinSize(PIN_DIAMETERS.glyph)}
          position={{ lat, lng }}
          anchor="bottom"
          appearanceKey={`${theme.name},${category}`}
          accessibilityLabel="Pin"
        >
          <TagPin category={category} />
        </MapMarker>
      </ThemedMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 120, overflow: 'hidden', pointerEvents: 'none' },
});
