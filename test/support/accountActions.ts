import { act, fireEvent, screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes/createFakeServices';
import { pressControl } from './pressControl';
import { flushPromises, renderApp } from './renderApp';

export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function renderProfile(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressControl('Profile', 'tab');
  return app;
}

/** Changes the theme on Profile while the server cannot store it. */
export async function createUnsentChange(services: FakeServices) {
  services.api.setError('PATCH /me', { status: 503 });
  await pressControl('Dark', 'radio');
}

export async function openMagicLink(services: FakeServices, token: string) {
  act(() => services.links.receiveUrl(`pinfolio://magic/${token}`));
  await flushPromises();
}
