import { createServerGeocoder } from '../../src/api/serverGeocoder';
import { createFakeServices } from '../fakes/createFakeServices';
import { CHICAGO_CENTER, MILAN_AREA, MILAN_CENTER } from '../fakes/places';

test("searchPlaces sends the query with its bias and returns the server's places", async () => {
  const { api, apiClient } = createFakeServices();
  api.setResponse('GET /geo/search', { results: [{ ...MILAN_AREA, countryCode: 'IT' }] });

  const places = await createServerGeocoder(apiClient).searchPlaces('Milan', CHICAGO_CENTER);

  expect(places).toMatchObject([MILAN_AREA]);
  expect(api.getRequests()[0].query).toEqual({ q: 'Milan', lat: '41.8837', lng: '-87.6289' });
});

test('getAddress returns the address line', async () => {
  const { api, apiClient } = createFakeServices();
  api.setResponse('GET /geo/reverse', {
    address: 'Brera, Milan, Italy',
    city: 'Milan',
    country: 'Italy',
    countryCode: 'IT',
  });

  const address = await createServerGeocoder(apiClient).getAddress(MILAN_CENTER);

  expect(address).toBe('Brera, Milan, Italy');
});
