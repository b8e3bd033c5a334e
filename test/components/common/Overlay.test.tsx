import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';
import { Overlay } from '../../../src/components/common/Overlay';
import { renderWithProviders } from '../../support/renderWithProviders';

async function renderTwoLayers(onLowerClose = jest.fn(), onUpperClose = jest.fn()) {
  renderWithProviders(
    <>
      <Text>Screen layer</Text>
      <Overlay onClose={onLowerClose}>
        <Text>Lower layer</Text>
      </Overlay>
      <Overlay onClose={onUpperClose}>
        <Text>Upper layer</Text>
      </Overlay>
    </>,
  );
  await act(async () => {});
  return { onLowerClose, onUpperClose };
}

afterEach(() => jest.restoreAllMocks());

test('only the top layer is exposed to screen readers', async () => {
  await renderTwoLayers();

  expect(screen.getByText(/layer$/)).toHaveTextContent('Upper layer');
});

test('Android Back closes only the top layer', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { onLowerClose, onUpperClose } = await renderTwoLayers();

  // BackHandler calls the newest listener first, and stops at one that returns true.
  addListener.mock.calls.toReversed().some(([, listener]) => listener());

  expect(onUpperClose).toHaveBeenCalledTimes(1);
  expect(onLowerClose).not.toHaveBeenCalled();
});
