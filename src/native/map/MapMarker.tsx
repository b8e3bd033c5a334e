import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { type MapMarker as NativeMarker, Marker } from 'react-native-maps';
import type { MapMarkerProps } from '../../services/map';
import { toLatLng } from './camera';

const ANCHOR_POINTS = { bottom: { x: 0.5, y: 1 }, center: { x: 0.5, y: 0.5 } };
// The time that the native views need to lay out and draw a change of the children.
const SNAPSHOT_DELAY_MS = 250;

export function MapMarker({
  position,
  width,
  height,
  anchor,
  zIndex,
  appearanceKey,
  accessibilityLabel,
  onPress,
  children,
}: MapMarkerProps) {
  const markerRef = useRef<NativeMarker>(null);
  const [snapshotKey, setSnapshotKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      // Android's tracking notices only layout changes, so it misses a loaded photo or a new color.
      markerRef.current?.redraw();
      setSnapshotKey(appearanceKey);
    }, SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(position)}
      anchor={ANCHOR_POINTS[anchor]}
      zIndex={zIndex}
      tracksViewChanges={snapshotKey !== appearanceKey}
      accessibilityLabel={accessibilityLabel}
      accessibilityRole={onPress ? 'button' : 'image'}
      stopPropagation
      onPress={() => onPress?.()}
    >
      <View collapsable={false} style={{ width, height }}>
        {children}
      </View>
    </Marker>
  );
}
