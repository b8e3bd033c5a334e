import { act, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { createAppStore } from '../src/store/createAppStore';
import { startSession } from '../src/store/sessionThunks';
import { selectOwnTags } from '../src/store/tagSelectors';
import { createFakeServices } from './fakes/createFakeServices';
import { flushPromises } from './support/renderApp';

test('sync resumes when Android recreates an activity that it destroyed in the background', async () => {
  const services = createFakeServices();
  const user = services.api.addUser();
  const store = createAppStore(services);
  await store.dispatch(startSession(services.api.createSession(user)));
  render(<App services={services} store={store} />);
  await flushPromises();
  act(() => services.appLifecycle.setInForeground(false));
  screen.unmount();
  const tag = services.api.addTag(user);

  render(<App services={services} store={store} />);
  await flushPromises();

  expect(selectOwnTags(store.getState())).toMatchObject([{ id: tag.id }]);
});
