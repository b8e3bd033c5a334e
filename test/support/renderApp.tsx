import { setImmediate as waitForMacrotask } from 'node:timers/promises';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import type { CurrentUser } from '../../src/api/generated';
import { createAppStore } from '../../src/store/createAppStore';
import { startSession } from '../../src/store/sessionThunks';
import { createFakeServices, type FakeServices, renewApiClient } from '../fakes/createFakeServices';

interface RenderAppOptions {
  services?: FakeServices;
  /** An account from `services.api.addUser`. Defaults to a new one. */
  user?: CurrentUser;
  isSignedIn?: boolean;
}

/** Renders the results of all settled promises. Works with fake timers too. */
export function flushPromises() {
  return act(() => waitForMacrotask());
}

async function launchApp(services: FakeServices) {
  const launchServices = renewApiClient(services);
  render(<App services={launchServices} store={createAppStore(launchServices)} />);
  await flushPromises();
}

/** Renders the whole app, and resolves once it has read the device's storage. */
export async function renderApp({
  services = createFakeServices(),
  user = services.api.addUser(),
  isSignedIn = true,
}: RenderAppOptions = {}) {
  if (isSignedIn) {
    const earlierStore = createAppStore(renewApiClient(services));
    await earlierStore.dispatch(startSession(services.api.createSession(user)));
  }
  await launchApp(services);

  async function restartApp() {
    screen.unmount();
    await launchApp(services);
  }

  return { services, user, restartApp };
}
