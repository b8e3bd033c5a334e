import { fireEvent, screen } from '@testing-library/react-native';
import type { Tag } from '../../../src/api/generated';
import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import { pressControl } from '../../support/pressControl';
import { flushPromises, renderApp } from '../../support/renderApp';

export async function openNewTagEditor(
  services = createFakeServices(),
  user = services.api.addUser(),
) {
  const app = await renderApp({ services, user });
  await pressControl('Feed', 'tab');
  fireEvent.press(screen.getAllByRole('button', { name: 'Tag a place' })[0]);
  await flushPromises();
  return app;
}

export async function openExistingTagEditor(overrides: Partial<Tag> = {}) {
  const services = createFakeServices();
  const user = services.api.addUser();
  const tag = services.api.addTag(user, overrides);
  const app = await renderApp({ services, user });
  await pressControl('Feed', 'tab');
  await pressControl(tag.title);
  await pressControl('Edit');
  return { ...app, tag };
}

export async function fillField(label: string, text: string) {
  fireEvent(screen.getByLabelText(label), 'focus');
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPromises();
}

export async function addLibraryPhotos() {
  await pressControl('Add photos');
  await pressControl('Choose from library');
}

export function listServerTags(services: FakeServices) {
  return [...services.api.tags.values()];
}
