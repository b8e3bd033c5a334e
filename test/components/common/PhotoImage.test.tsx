import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { PhotoImage } from '../../../src/components/common/PhotoImage';
import type { PhotoSource } from '../../../src/domain/photo';
import { startSession } from '../../../src/store/sessionThunks';
import { renderWithProviders } from '../../support/renderWithProviders';

async function renderPhoto(source: PhotoSource) {
  const { services, store } = renderWithProviders(
    <PhotoImage fallback={<Text>Fallback</Text>} source={source} style={null} />,
  );
  const session = services.api.createSession(services.api.addUser());
  await act(() => store.dispatch(startSession(session)));
  return { services, token: session.token };
}

test('a server photo is requested with the bearer token', async () => {
  const { services, token } = await renderPhoto({ url: '/photos/1/feed' });

  expect(screen.getByTestId('cached-image').props.source).toEqual({
    uri: `${services.config.serverUrl}/photos/1/feed`,
    headers: { Authorization: `Bearer ${token}` },
  });
});

test('a local photo is read from the photo directory', async () => {
  const { services } = await renderPhoto({ fileName: 'photo.jpg' });

  expect(screen.getByTestId('cached-image').props.source).toEqual({
    uri: services.fileStorage.getPhotoUri('photo.jpg'),
  });
});

test('a load error shows the fallback', async () => {
  await renderPhoto({ url: '/photos/1/feed' });

  fireEvent(screen.getByTestId('cached-image'), 'error');

  expect(screen.getByText('Fallback')).toBeOnTheScreen();
});
