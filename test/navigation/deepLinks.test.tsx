import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import { renderApp } from '../support/renderApp';

function createServicesWithSharedTag() {
  const services = createFakeServices();
  const tag = services.api.addTag(services.api.addUser(), { title: 'Pizzeria Rossa' });
  return { services, url: `pinfolio://share/tags/${tag.id}` };
}

test('a link that launches the app opens its tag', async () => {
  const { services, url } = createServicesWithSharedTag();
  services.links.initialUrl = url;

  await renderApp({ services });

  expect(await screen.findByRole('heading', { name: 'Pizzeria Rossa' })).toBeOnTheScreen();
});

test('a link that arrives while the app runs opens its tag', async () => {
  const { services, url } = createServicesWithSharedTag();
  await renderApp({ services });

  act(() => services.links.receiveUrl(url));

  expect(await screen.findByRole('heading', { name: 'Pizzeria Rossa' })).toBeOnTheScreen();
});

test('a link that arrives while the session is being restored opens its tag', async () => {
  const { services, url } = createServicesWithSharedTag();
  jest.spyOn(services.tokenStorage, 'readToken').mockImplementation(async () => {
    services.links.receiveUrl(url);
    return services.tokenStorage.token;
  });

  await renderApp({ services });

  expect(await screen.findByRole('heading', { name: 'Pizzeria Rossa' })).toBeOnTheScreen();
});
