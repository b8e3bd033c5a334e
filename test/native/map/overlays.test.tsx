import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { MapMarker } from '../../../src/native/map/MapMarker';
import { MapPolygon } from '../../../src/native/map/MapPolygon';
import { MILAN_CENTER } from '../../fakes/places';
import { markerCommands } from './mockMaps';

jest.mock('react-native-maps', () => jest.requireActual('./mockMaps'));

function buildMarker(appearanceKey: string) {
  return (
    <MapMarker
      position={MILAN_CENTER}
      width={52}
      height={58}
      anchor="bottom"
      appearanceKey={appearanceKey}
      accessibilityLabel="Pin"
    >
      <View />
    </MapMarker>
  );
}

function waitForSnapshot() {
  act(() => jest.runOnlyPendingTimers());
}

test('a marker stops tracking its views after the snapshot', () => {
  render(buildMarker('loading'));

  waitForSnapshot();

  expect(screen.getByTestId('native-marker')).toHaveProp('tracksViewChanges', false);
});

test.each([
  ['loaded', 1],
  ['loading', 0],
])('the appearanceKey "%s" after "loading" causes %i redraws', (appearanceKey, expectedCount) => {
  render(buildMarker('loading'));
  waitForSnapshot();
  markerCommands.redraw.mockClear();

  screen.rerender(buildMarker(appearanceKey));
  waitForSnapshot();

  expect(markerCommands.redraw).toHaveBeenCalledTimes(expectedCount);
});

test('a polygon vertex beyond the antimeridian gets a valid longitude', () => {
  const vertices = [{ lat: -17, lng: 181 }];

  render(<MapPolygon vertices={vertices} fillColor="red" strokeColor="red" strokeWidth={2} />);

  expect(screen.getByTestId('native-polygon')).toHaveProp('coordinates', [
    { latitude: -17, longitude: -179 },
  ]);
});
