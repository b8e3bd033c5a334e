import {
  buildAddressSuggestions,
  getLocalityText,
  getSuggestedPosition,
} from '../../src/domain/addressSuggestions';
import { buildDisplayTag } from '../factories/tags';
import { CHICAGO_AREA, CHICAGO_CENTER, MILAN_AREA, MILAN_CENTER } from '../fakes/places';

const PIN_POSITION = { lat: CHICAGO_CENTER.lat + 0.01, lng: CHICAGO_CENTER.lng };

test('addresses of nearby tags come before places', () => {
  const suggestions = buildAddressSuggestions(
    [buildDisplayTag({ address: '1 Mill St' })],
    [MILAN_AREA],
  );

  expect(suggestions.map(({ address }) => address)).toEqual(['1 Mill St', MILAN_AREA.label]);
});

test('an address that two tags share is suggested once', () => {
  const tags = [
    buildDisplayTag({ address: '1 Mill St' }),
    buildDisplayTag({ address: '1 Mill St' }),
  ];

  expect(buildAddressSuggestions(tags, [])).toHaveLength(1);
});

test('there are at most five suggestions', () => {
  const places = Array.from({ length: 8 }, (_, index) => ({
    ...MILAN_AREA,
    label: `Town ${index}`,
  }));

  expect(buildAddressSuggestions([], places)).toHaveLength(5);
});

test.each([
  ['keeps a pin inside it', CHICAGO_AREA, PIN_POSITION],
  ['moves a pin outside it', MILAN_AREA, MILAN_CENTER],
])('choosing a town %s', (_description, town, expectedPosition) => {
  const [suggestion] = buildAddressSuggestions([], [town]);

  expect(getSuggestedPosition(suggestion, PIN_POSITION)).toEqual(expectedPosition);
});

test.each([
  ['street address moves the pin there', '1 Mill St', CHICAGO_CENTER],
  ['district keeps the pin', 'Loop, Chicago, United States', PIN_POSITION],
])("choosing a nearby tag's %s", (_description, address, expectedPosition) => {
  const [suggestion] = buildAddressSuggestions(
    [buildDisplayTag({ address, ...CHICAGO_CENTER })],
    [],
  );

  expect(getSuggestedPosition(suggestion, PIN_POSITION)).toEqual(expectedPosition);
});

test.each([
  ['Via Vigevano 12, Milan', 'Milan'],
  ['12 W Monroe St, Chicago, IL 60603, USA', 'Chicago, USA'],
  ['12 W Monroe St', ''],
])('the locality of %p is %p', (address, expectedText) => {
  expect(getLocalityText(address)).toBe(expectedText);
});
