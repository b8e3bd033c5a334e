import { fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';
import { flushPromises } from './renderApp';

/** Presses the control with the accessible name `name`, and renders what its handler resolves. */
export async function pressControl(name: string | RegExp, role: Role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}
