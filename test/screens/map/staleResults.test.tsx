import { act, screen } from '@testing-library/react-native';
import { buildTag } from '../../factories/tags';
import { longPressMap } from '../../fakes/FakeMap';
import { createFakeServices } from '../../fakes/createFakeServices';
import { CHICAGO_CENTER } from '../../fakes/places';
import { pressControl } from '../../support/pressControl';
import { flushPromises } from '../../support/renderApp';
import {
  buildOffsetPosition,
  buildTagPage,
  listPinTitles,
  renderMap,
  saveNewTag,
  setOnline,
  submitQuery,
  toggleChip,
} from './mapTestSupport';

describe('an own change that has not synced', () => {
  test('adds a new tag to the search results', async () => {
    const { services } = await renderMap();
    services.api.holdRequests('POST /tags');
    longPressMap(CHICAGO_CENTER);
    await saveNewTag('Quiet bench');

    await submitQuery('bench in Chicago');

    expect(await screen.findByText('1 result in Chicago')).toBeOnTheScreen();
  });

  test.each([
    ['GET /search', () => submitQuery('bench')],
    ['GET /tags/popular', () => toggleChip('Popular here')],
  ])('removes a deleted tag from the results of %s', async (route, requestResults) => {
    const { services } = await renderMap([{ title: 'Bench', visibility: 'public' }]);
    services.api.setResponse(route, buildTagPage([...services.api.tags.values()]));
    services.api.holdRequests('DELETE /tags/:id');
    await requestResults();
    await pressControl(/Bench, pin/);
    await pressControl('More options');

    await pressControl('Delete', 'menuitem');
    await pressControl('Delete');

    expect(listPinTitles()).toEqual([]);
  });
});

describe("another user's tag that becomes unreadable", () => {
  async function renderMapWithOtherTag() {
    const services = createFakeServices();
    const tag = buildTag({ title: 'Navy Pier', ...buildOffsetPosition(-500) });
    services.api.setResponse('GET /tags', buildTagPage([tag]));
    await renderMap([{ title: 'Riverwalk' }], services);
    await screen.findByLabelText(/Navy Pier, pin/);
    return services;
  }

  test('loses its pin once Tag detail finds it unavailable', async () => {
    const services = await renderMapWithOtherTag();
    services.api.setResponse('GET /tags', buildTagPage([]));

    await pressControl(/Navy Pier, pin/);
    await pressControl('Back to map');

    expect(listPinTitles()).toEqual(['Riverwalk']);
  });

  test.each(['Mine', 'Near me'])(
    'does not return offline when %s is turned off',
    async chipName => {
      const services = await renderMapWithOtherTag();
      await toggleChip(chipName);
      services.api.setResponse('GET /tags', buildTagPage([]));
      act(() => services.webSockets.at(-1)?.receiveMessage({ topic: 'friendContent' }));
      await flushPromises();
      await setOnline(services, false);

      await toggleChip(chipName);

      expect(listPinTitles()).toEqual(['Riverwalk']);
    },
  );
});
