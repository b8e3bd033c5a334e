import { screen } from '@testing-library/react-native';
import { buildCircleBbox } from '../../../src/domain/geometry';
import { buildTag } from '../../factories/tags';
import { moveMap } from '../../fakes/FakeMap';
import { createFakeServices } from '../../fakes/createFakeServices';
import { CHICAGO_CENTER, MILAN_AREA, MILAN_CENTER } from '../../fakes/places';
import { pressControl } from '../../support/pressControl';
import {
  fillField,
  listServerTags,
  openExistingTagEditor,
  openNewTagEditor,
} from './editorHelpers';

const DEGREES_PER_20_METERS = 0.00018;

test('the location button moves the pin and fills in the address', async () => {
  const { services } = await openExistingTagEditor();
  services.geolocation.position = MILAN_CENTER;

  await pressControl('Use my location');
  await pressControl('Save');

  expect(listServerTags(services)).toMatchObject([{ ...MILAN_CENTER, address: MILAN_AREA.label }]);
});

test('a failed address lookup keeps the typed address', async () => {
  const { services } = await openExistingTagEditor({ address: 'Old Mill' });
  services.geocoder.error = new Error('The server is unreachable');

  await pressControl('Use my location');

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Old Mill');
});

test('the location button explains a denied permission', async () => {
  const { services } = await openNewTagEditor();
  services.geolocation.permission = 'denied';

  await pressControl('Use my location');

  expect(screen.getByText('Location is turned off')).toBeOnTheScreen();
});

test('moving the pin 20 m keeps a typed address', async () => {
  const { services } = await openExistingTagEditor(CHICAGO_CENTER);
  const lat = CHICAGO_CENTER.lat + DEGREES_PER_20_METERS;
  await fillField('Address', 'Old Mill');

  await pressControl('Adjust pin');
  moveMap(buildCircleBbox({ ...CHICAGO_CENTER, lat }, 200));
  await pressControl('Done');
  await pressControl('Save');

  expect(listServerTags(services)).toMatchObject([
    { address: 'Old Mill', lat: expect.closeTo(lat, 6) },
  ]);
});

test('a suggested town outside the pin sets the address and the position', async () => {
  const { services } = await openExistingTagEditor(CHICAGO_CENTER);
  await fillField('Address', 'Mil');

  await pressControl(MILAN_AREA.label);
  await pressControl('Save');

  expect(listServerTags(services)).toMatchObject([{ ...MILAN_CENTER, address: MILAN_AREA.label }]);
});

test("the address of another user's nearby tag is suggested", async () => {
  const { services } = await openNewTagEditor();
  const nearbyPin = { ...buildTag({ address: '12 W Monroe St' }), thumbnailUrl: null };
  services.api.setResponse('GET /tags', {
    results: [nearbyPin],
    nextCursor: null,
    isTruncated: false,
  });

  await fillField('Address', 'monroe');

  expect(await screen.findByRole('button', { name: '12 W Monroe St' })).toBeOnTheScreen();
});

test('without a position, Save asks for the pin', async () => {
  const services = createFakeServices();
  services.geolocation.permission = 'denied';
  await openNewTagEditor(services);
  await fillField('Title', 'Maison Aubert');

  await pressControl('Save');

  expect(screen.getByText('Place the pin on the map')).toBeOnTheScreen();
  expect(listServerTags(services)).toEqual([]);
});
