import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Tag } from '../../../src/api/generated';
import { formatBbox } from '../../../src/domain/geometry';
import { moveMap } from '../../fakes/FakeMap';
import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import { CHICAGO_AREA, CHICAGO_CENTER } from '../../fakes/places';
import { pressControl } from '../../support/pressControl';
import { flushPromises, renderApp } from '../../support/renderApp';

const METERS_PER_DEGREE = 111_195;

/** Returns the position `meters` north of the fake device. */
export function buildOffsetPosition(meters: number) {
  return { lat: CHICAGO_CENTER.lat + meters / METERS_PER_DEGREE, lng: CHICAGO_CENTER.lng };
}

/** Returns a response that is valid for the map, near, popular and search reads. */
export function buildTagPage(tags: Tag[], nextCursor: string | null = null) {
  const results = tags.map(tag => ({ ...tag, thumbnailUrl: null }));
  return { results, nextCursor, isTruncated: false, radiusMeters: 5000 };
}

export async function renderMap(ownTags: Partial<Tag>[] = [], services = createFakeServices()) {
  const user = services.api.addUser();
  ownTags.forEach(fields => services.api.addTag(user, fields));
  const app = await renderApp({ services, user });
  await flushPromises();
  return app;
}

/** Renders the map on Chicago. The server returns `tag` only for the keyword `q` in `bbox`. */
export async function renderMapWithMatch(q, bbox, tag) {
  const { services } = await renderMap();
  services.api.setResponse('GET /search', ({ query }) => {
    const isMatch = query.q === q && query.bbox === formatBbox(bbox) && !query.category;
    return buildTagPage(isMatch ? [tag] : []);
  });
  moveMap(CHICAGO_AREA.bbox);
  return services;
}

export async function setOnline(services: FakeServices, isOnline: boolean) {
  services.api.isReachable = isOnline;
  act(() => services.connectivity.setOnline(isOnline));
  await flushPromises();
}

export async function saveNewTag(title) {
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
  await pressControl('Save');
  await flushPromises();
}

export function toggleChip(name: string) {
  return pressControl(name, 'checkbox');
}

export function getSearchField() {
  return screen.getByLabelText('Search tags and places');
}

export function typeQuery(text: string) {
  fireEvent(getSearchField(), 'focus');
  fireEvent.changeText(getSearchField(), text);
}

export async function submitQuery(text: string) {
  typeQuery(text);
  fireEvent(getSearchField(), 'submitEditing');
  await flushPromises();
}

export function listPinTitles(): string[] {
  const pins = screen.queryAllByLabelText(/, pin/);
  return pins.map(pin => pin.props.accessibilityLabel.split(', pin')[0]).sort();
}

/** Returns the titles that match `pattern` among the cards or rows, in their order. */
export function listResultTitles(pattern: RegExp): string[] {
  return screen.queryAllByLabelText(pattern).map(result => result.props.accessibilityLabel);
}
