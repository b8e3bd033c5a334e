import { act, screen } from '@testing-library/react-native';
import { fillField } from '../../support/accountActions';
import { pressControl } from '../../support/pressControl';
import { renderApp } from '../../support/renderApp';

async function requestLink() {
  const app = await renderApp({ isSignedIn: false });
  fillField('E-mail', ' ana@example.com ');
  await pressControl('E-mail me a magic link');
  return app;
}

test('the screen names the address', async () => {
  await requestLink();

  expect(screen.getByText(/^We sent a link to ana@example\.com\./)).toBeOnTheScreen();
});

test('"Send again" is disabled during the countdown', async () => {
  await requestLink();

  act(() => jest.advanceTimersByTime(10_000));

  expect(screen.getByRole('button', { name: 'Send again in 20 s' })).toBeDisabled();
});

test('"Send again" requests another link after 30 seconds', async () => {
  const { services } = await requestLink();
  act(() => jest.advanceTimersByTime(30_000));

  await pressControl('Send again');

  expect(services.api.getRequests('POST /auth/magic')).toHaveLength(2);
});

test('"Use a password instead" returns to the form', async () => {
  await requestLink();

  await pressControl('Use a password instead');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
