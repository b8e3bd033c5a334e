import { act } from '@testing-library/react-native';
import type { FakeServices } from '../fakes/createFakeServices';
import { flushPromises } from './renderApp';

export async function returnToForeground({ appLifecycle }: FakeServices) {
  act(() => appLifecycle.setInForeground(false));
  act(() => appLifecycle.setInForeground(true));
  await flushPromises();
}
