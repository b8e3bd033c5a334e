import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';
import type { Coordinates } from '../../../src/domain/geometry';

const LONG_PRESS_DELAY_MS = 500;

interface PressHandlers {
  onPress: () => void;
  onLongPress: (position: Coordinates) => void;
}

/** Reports presses on the map itself, by mouse or touch. Presses on markers are ignored. */
export function addPressGestures(map: MapLibreMap, { onPress, onLongPress }: PressHandlers): void {
  let longPressTimer: number | undefined;
  let isLongPress = false;

  function cancelLongPress() {
    window.clearTimeout(longPressTimer);
  }

  function startPress(event: MapMouseEvent | MapTouchEvent) {
    cancelLongPress();
    isLongPress = false;
    const isMultiTouch = 'points' in event && event.points.length > 1;
    if (isMultiTouch || event.originalEvent.target !== map.getCanvas()) {
      return;
    }
    const { lat, lng } = event.lngLat.wrap();
    longPressTimer = window.setTimeout(() => {
      isLongPress = true;
      onLongPress({ lat, lng });
    }, LONG_PRESS_DELAY_MS);
  }

  map.on('mousedown', startPress);
  map.on('touchstart', startPress);
  for (const eventType of ['mouseup', 'touchend', 'touchcancel', 'dragstart', 'remove']) {
    map.on(eventType, cancelLongPress);
  }
  map.on('click', event => {
    if (!isLongPress && event.originalEvent.target === map.getCanvas()) {
      onPress();
    }
  });
}
