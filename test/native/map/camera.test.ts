import {
  compensateForPadding,
  computeFittingCamera,
  computeViewport,
} from '../../../src/native/map/camera';

const ONE_TILE = { width: 256, height: 256 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const ORIGIN = { latitude: 0, longitude: 0 };
// The edge between the first two rows of Web Mercator tiles at zoom 2.
const TILE_EDGE_LATITUDE = 66.5133;

test('a wide box is fitted by its width', () => {
  expect(computeFittingCamera([0, -1, 90, 1], ONE_TILE).zoom).toBeCloseTo(2);
});

test('a tall box is fitted by its height', () => {
  expect(computeFittingCamera([0, 0, 1, TILE_EDGE_LATITUDE], ONE_TILE).zoom).toBeCloseTo(2);
});

test('a box across the antimeridian is centered between its edges', () => {
  expect(computeFittingCamera([178, -18, -176, -16], ONE_TILE).center.longitude).toBeCloseTo(-179);
});

test('a box without area gets the maximum zoom', () => {
  expect(computeFittingCamera([9, 45, 9, 45], ONE_TILE).zoom).toBe(20);
});

test('the viewport spans the inner size at the zoom of the camera', () => {
  const { bbox } = computeViewport({ center: ORIGIN, zoom: 1 }, ONE_TILE);

  const expectedBbox = [-90, -TILE_EDGE_LATITUDE, 90, TILE_EDGE_LATITUDE];
  expect(bbox).toEqual(expectedBbox.map(degrees => expect.closeTo(degrees)));
});

test('a viewport across the antimeridian has minLng above maxLng', () => {
  const { bbox } = computeViewport({ center: { latitude: 0, longitude: 180 }, zoom: 2 }, ONE_TILE);

  expect([bbox[0], bbox[2]]).toEqual([135, -135]);
});

test('a viewport that is wider than the world has every longitude', () => {
  const { bbox } = computeViewport({ center: ORIGIN, zoom: 0 }, { width: 390, height: 100 });

  expect([bbox[0], bbox[2]]).toEqual([-180, 180]);
});

test('more bottom padding moves the center north by half of the difference', () => {
  const padding = { ...NO_PADDING, bottom: 512 };

  const center = compensateForPadding({ center: ORIGIN, zoom: 2 }, NO_PADDING, padding);

  expect(center.latitude).toBeCloseTo(TILE_EDGE_LATITUDE);
});
