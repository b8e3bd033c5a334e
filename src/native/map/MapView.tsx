import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import NativeMapView, { type Camera, PROVIDER_GOOGLE } from 'react-native-maps';
import type { MapPadding, MapViewProps } from '../../services/map';
import { CameraController } from './CameraController';
import { computeFittingCamera, type MapSize, subtractPadding, toCoordinates } from './camera';
import { buildGoogleMapStyle } from './googleMapStyle';

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

export function MapView({
  ref,
  initialBbox,
  palette,
  padding = NO_PADDING,
  isInteractive = true,
  style,
  accessibilityLabel,
  onViewportChange,
  onPress,
  onLongPress,
  children,
}: MapViewProps) {
  const viewRef = useRef<NativeMapView>(null);
  const [camera] = useState(() => new CameraController());
  const [size, setSize] = useState<MapSize | null>(null);
  const [initialCamera, setInitialCamera] = useState<Camera | null>(null);
  const [isReady, setIsReady] = useState(false);
  const mapStyle = useMemo(() => buildGoogleMapStyle(palette), [palette]);
  const { top, right, bottom, left } = padding;

  useImperativeHandle(ref, () => camera, [camera]);

  async function reportViewport() {
    const viewport = await camera.readViewport();
    if (viewport !== null) {
      onViewportChange?.(viewport);
    }
  }
  const reportInitialViewport = useEffectEvent(reportViewport);

  useEffect(() => {
    if (isReady && size !== null && viewRef.current !== null) {
      camera.updateMap({ view: viewRef.current, size, padding: { top, right, bottom, left } });
    }
  }, [camera, isReady, size, top, right, bottom, left]);

  useEffect(() => {
    if (isReady) {
      void reportInitialViewport();
    }
  }, [isReady]);

  // The zoom that fits `initialBbox` depends on the size, so the native map mounts after layout.
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0 && layout.height > 0) {
      const fittingCamera = computeFittingCamera(initialBbox, subtractPadding(layout, padding));
      setInitialCamera(initialCamera ?? { ...fittingCamera, heading: 0, pitch: 0 });
      setSize(layout);
    }
  }

  // Android creates the map again when its screen is uncovered, with the camera that it saved.
  function handleMapReady() {
    setIsReady(true);
    camera.repeatUnfinishedMove();
  }

  function handleMoveEnd() {
    camera.recordMoveEnd();
    void reportViewport();
  }

  return (
    <View
      style={[{ backgroundColor: palette.land }, style, !isInteractive && styles.inert]}
      onLayout={handleLayout}
    >
      {initialCamera !== null && (
        <NativeMapView
          ref={viewRef}
          provider={PROVIDER_GOOGLE}
          style={StyleSheet.absoluteFill}
          accessibilityLabel={accessibilityLabel}
          customMapStyle={mapStyle}
          initialCamera={initialCamera}
          mapPadding={padding}
          moveOnMarkerPress={false}
          // The iOS SDK adds the safe area to the padding. The library takes `never` for the
          // SDK's default, and so applies it only as a change from another value.
          paddingAdjustmentBehavior={isReady ? 'never' : 'automatic'}
          pitchEnabled={false}
          rotateEnabled={false}
          showsBuildings={false}
          showsCompass={false}
          showsIndoors={false}
          showsMyLocationButton={false}
          toolbarEnabled={false}
          onMapReady={handleMapReady}
          onRegionChangeStart={() => camera.recordMoveStart()}
          onRegionChangeComplete={handleMoveEnd}
          onPress={() => onPress?.()}
          onLongPress={({ nativeEvent }) => onLongPress?.(toCoordinates(nativeEvent.coordinate))}
        >
          {children}
        </NativeMapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
