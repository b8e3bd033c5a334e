import 'maplibre-gl/dist/maplibre-gl.css';
import { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import type { MapPadding, MapViewProps } from '../../../src/services/map';
import { getDeviceState } from '../deviceState';
import { MapContext } from './MapContext';
import { fitBbox, getViewport, moveCenter } from './camera';
import { buildMapStyle } from './mapStyle';
import { addPressGestures } from './pressGestures';

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };
const { hasBaseMap } = getDeviceState();

function createMap(container: HTMLElement): MapLibreMap {
  const map = new MapLibreMap({
    container,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
    maxZoom: 19,
    trackResize: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // The enclosing view carries the role and the label.
  map.getCanvas().removeAttribute('role');
  map.getCanvas().removeAttribute('aria-label');
  return map;
}

export function MapView({ ref, padding = NO_PADDING, ...props }: MapViewProps) {
  const { palette, isInteractive = true, style, accessibilityLabel, children } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const queuedCameraMoveRef = useRef<(map: MapLibreMap) => void>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const getLatestProps = useEffectEvent(() => ({ ...props, padding }));

  const initializeMap = useEffectEvent((container: HTMLElement) => {
    const createdMap = createMap(container);
    addPressGestures(createdMap, {
      onPress: () => getLatestProps().onPress?.(),
      onLongPress: position => getLatestProps().onLongPress?.(position),
    });
    // Browser tests read the two data attributes.
    createdMap.on('moveend', () => {
      const viewport = getViewport(createdMap, getLatestProps().padding);
      container.dataset.viewport = JSON.stringify(viewport);
      getLatestProps().onViewportChange?.(viewport);
    });
    createdMap.on('render', () => container.toggleAttribute('data-loading', true));
    createdMap.on('idle', () => container.toggleAttribute('data-loading', false));
    fitBbox(createdMap, props.initialBbox, padding, 0);
    queuedCameraMoveRef.current?.(createdMap);
    setMap(createdMap);
    return createdMap;
  });

  useEffect(() => {
    const container = containerRef.current;
    if (container === null) {
      return;
    }
    let createdMap: MapLibreMap | undefined;
    // A covered screen has `display: none` in a browser. Its map keeps its size and its camera.
    const observer = new ResizeObserver(() => {
      const { clientWidth: width, clientHeight: height } = container;
      if (width === 0 || height === 0) {
        return;
      }
      createdMap ??= initializeMap(container);
      if (width !== createdMap.transform.width || height !== createdMap.transform.height) {
        createdMap.resize();
      }
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      createdMap?.remove();
    };
  }, []);

  useEffect(() => {
    map?.setStyle(buildMapStyle(palette, hasBaseMap));
  }, [map, palette]);

  useImperativeHandle(ref, () => {
    function moveCamera(move: (readyMap: MapLibreMap) => void) {
      if (map === null) {
        queuedCameraMoveRef.current = move;
      } else {
        move(map);
      }
    }
    return {
      fitBbox: (bbox, durationMs) =>
        moveCamera(readyMap => fitBbox(readyMap, bbox, padding, durationMs)),
      moveCenter: (center, durationMs) =>
        moveCamera(readyMap => moveCenter(readyMap, center, padding, durationMs)),
    };
  }, [map, padding]);

  return (
    <View role="region" aria-label={accessibilityLabel} style={style}>
      <div ref={containerRef} className="map" data-interactive={isInteractive} data-loading />
      {hasBaseMap && (
        <span
          className="map-credit"
          style={{ left: padding.left, bottom: padding.bottom, color: palette.label }}
        />
      )}
      {map !== null && <MapContext value={map}>{children}</MapContext>}
    </View>
  );
}
