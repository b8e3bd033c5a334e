import { AppState, Linking } from 'react-native';
import { appLifecycle, links } from '../../src/native/system';

test.each([
  ['leaving and returning on Android', ['background', 'active'], [false, true]],
  ['leaving and returning on iOS', ['inactive', 'background', 'active'], [false, true]],
  ['a system prompt on iOS', ['inactive', 'active'], []],
])('the foreground listener follows %s', (_description, appStates, expectedValues) => {
  const values: boolean[] = [];
  appLifecycle.addForegroundListener(isInForeground => values.push(isInForeground));
  const [, sendAppState] = (AppState.addEventListener as jest.Mock).mock.lastCall;

  appStates.forEach(appState => sendAppState(appState));

  expect(values).toEqual(expectedValues);
});

test('the URL listener receives the URL of an incoming link', () => {
  const listener = jest.fn();
  links.addUrlListener(listener);
  const [, sendUrlEvent] = (Linking.addEventListener as jest.Mock).mock.lastCall;

  sendUrlEvent({ url: 'pinfolio://magic/token' });

  expect(listener).toHaveBeenCalledWith('pinfolio://magic/token');
});

test('the initial URL is null after a launch from the home screen', async () => {
  expect(await links.getInitialUrl()).toBeNull();
});
