import { fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { MapView } from '../../../src/native/map/MapView';
import type { MapCamera, MapViewProps } from '../../../src/services/map';
import { themes } from '../../../src/styles/theme';
import { MILAN_CENTER } from '../../fakes/places';
import { mapCommands } from './mockMaps';

jest.mock('react-native-maps', () => jest.requireActual('./mockMaps'));

const PADDING = { top: 100, right: 0, bottom: 100, left: 0 };
const MILAN_LAT_LNG = { latitude: MILAN_CENTER.lat, longitude: MILAN_CENTER.lng };

function renderMap(overrides: Partial<MapViewProps> = {}) {
  const ref = createRef<MapCamera>();
  const props: MapViewProps = {
    ref,
    initialBbox: [0, -1, 90, 1],
    palette: themes.light.mapPalette,
    padding: PADDING,
    accessibilityLabel: 'Map',
    ...overrides,
  };
  render(<MapView {...props} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 256, height: 456 } } });
  return {
    camera: ref.current as MapCamera,
    setBottomPadding: (bottom: number) =>
      screen.rerender(<MapView {...props} padding={{ ...PADDING, bottom }} />),
  };
}

function sendMapEvent(eventName: string, nativeEvent = {}) {
  return fireEventAsync(screen.getByTestId('native-map'), eventName, { nativeEvent });
}

beforeEach(() => {
  jest.clearAllMocks();
  mapCommands.getCamera.mockResolvedValue({ center: MILAN_LAT_LNG, zoom: 12 });
});

test('the initial camera fits initialBbox', () => {
  renderMap();

  expect(screen.getByTestId('native-map').props.initialCamera).toEqual({
    center: { latitude: expect.closeTo(0), longitude: 45 },
    zoom: 2,
    heading: 0,
    pitch: 0,
  });
});

test('the viewport is reported when the map is ready', async () => {
  const onViewportChange = jest.fn();
  renderMap({ onViewportChange });

  await sendMapEvent('mapReady');

  expect(onViewportChange.mock.lastCall).toMatchObject([{ center: MILAN_CENTER, zoom: 12 }]);
});

test('the viewport is reported when the camera stops', async () => {
  const onViewportChange = jest.fn();
  renderMap({ onViewportChange });
  await sendMapEvent('mapReady');
  mapCommands.getCamera.mockResolvedValue({ center: MILAN_LAT_LNG, zoom: 15 });

  await sendMapEvent('regionChangeComplete');

  expect(onViewportChange.mock.lastCall).toMatchObject([{ zoom: 15 }]);
});

test('a native view that is gone reports no viewport', async () => {
  const onViewportChange = jest.fn();
  renderMap({ onViewportChange });
  mapCommands.getCamera.mockRejectedValue(new Error('E_MAP_CAMERA'));

  await sendMapEvent('mapReady');

  expect(onViewportChange).not.toHaveBeenCalled();
});

test('a move that is requested early runs when the map is ready', async () => {
  const { camera } = renderMap();
  camera.moveCenter(MILAN_CENTER, 400);

  await sendMapEvent('regionChangeComplete');
  await sendMapEvent('mapReady');

  expect(mapCommands.animateCamera.mock.calls).toEqual([
    [{ center: MILAN_LAT_LNG }, { duration: 400 }],
  ]);
});

test('a move that is requested under another screen runs when the map is ready again', async () => {
  const { camera } = renderMap();
  await sendMapEvent('mapReady');
  camera.moveCenter(MILAN_CENTER, 400);
  mapCommands.animateCamera.mockClear();

  await sendMapEvent('mapReady');

  expect(mapCommands.animateCamera).toHaveBeenCalledWith(
    { center: MILAN_LAT_LNG },
    { duration: 400 },
  );
});

test('a move with a duration of 0 is not animated', async () => {
  const { camera } = renderMap();
  await sendMapEvent('mapReady');

  camera.fitBbox([0, -1, 45, 1], 0);

  expect(mapCommands.setCamera.mock.lastCall).toMatchObject([{ zoom: 3 }]);
  expect(mapCommands.animateCamera).not.toHaveBeenCalled();
});

test('a padding change restarts an unfinished move', async () => {
  const { camera, setBottomPadding } = renderMap();
  await sendMapEvent('mapReady');
  camera.moveCenter(MILAN_CENTER, 400);

  setBottomPadding(200);

  expect(mapCommands.animateCamera).toHaveBeenCalledTimes(2);
});

test('a padding change moves the center so that an idle map stays still', async () => {
  const { setBottomPadding } = renderMap();
  await sendMapEvent('mapReady');

  setBottomPadding(200);

  const [{ center }] = mapCommands.setCamera.mock.lastCall;
  expect(center.latitude).toBeGreaterThan(MILAN_CENTER.lat);
});

test('a padding change does not interrupt a gesture', async () => {
  const { setBottomPadding } = renderMap();
  await sendMapEvent('mapReady');
  await sendMapEvent('regionChangeStart');

  setBottomPadding(200);

  expect(mapCommands.setCamera).not.toHaveBeenCalled();
});

test('a long press reports its position', async () => {
  const onLongPress = jest.fn();
  renderMap({ onLongPress });

  await sendMapEvent('longPress', { coordinate: MILAN_LAT_LNG });

  expect(onLongPress).toHaveBeenCalledWith(MILAN_CENTER);
});
