import { screen } from '@testing-library/react-native';
import { FAKE_PASSWORD } from '../../fakes/FakeApiRecords';
import { fillField } from '../../support/accountActions';
import { pressControl } from '../../support/pressControl';
import { renderApp } from '../../support/renderApp';

async function openFilledForm(password = FAKE_PASSWORD) {
  const app = await renderApp({ isSignedIn: false });
  fillField('E-mail', 'ana@example.com');
  await pressControl('Create an account');
  fillField('Password', password);
  return app;
}

test('the address typed on Sign-in carries over', async () => {
  await openFilledForm();

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
});

test('signing up opens Map', async () => {
  await openFilledForm();

  await pressControl('Create account');

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

test('a short password is refused without a request', async () => {
  const { services } = await openFilledForm('short');

  await pressControl('Create account');

  expect(screen.getByText('Password must be at least 8 characters')).toBeOnTheScreen();
  expect(services.api.getRequests()).toEqual([]);
});

test.each([
  ['email', 'email_taken', 'This e-mail already has an account'],
  ['email', 'invalid', 'Enter a valid e-mail address'],
  ['password', 'password_too_common', 'That password is too easy to guess'],
])('the %s error %s is shown as "%s"', async (fieldName, code, expectedMessage) => {
  const { services } = await openFilledForm();
  const fieldErrors = { [fieldName]: [{ code, message: '' }] };
  services.api.setError('POST /auth/signup', { status: 400, fieldErrors });

  await pressControl('Create account');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
