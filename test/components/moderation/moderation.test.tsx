import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/createFakeServices';
import { fillField } from '../../support/accountActions';
import { pressControl } from '../../support/pressControl';
import { renderApp } from '../../support/renderApp';

async function openTagMenu() {
  const services = createFakeServices();
  const tag = services.api.addTag(services.api.addUser({ handle: 'tom' }), {
    visibility: 'public',
  });
  services.links.initialUrl = `pinfolio://share/tags/${tag.id}`;
  await renderApp({ services });
  await pressControl('More options');
  return { services, tag };
}

async function fillReport() {
  await pressControl('Report tag', 'menuitem');
  await pressControl('Wrong or private location', 'radio');
  fillField('Note (optional)', 'This is my home');
}

test('a report holds the target, the reason and the note', async () => {
  const { services, tag } = await openTagMenu();
  await fillReport();

  await pressControl('Send report');

  expect(services.api.getRequests('POST /reports').map(request => request.body)).toEqual([
    { targetType: 'tag', targetId: tag.id, reason: 'wrongLocation', note: 'This is my home' },
  ]);
});

test('a report needs a reason', async () => {
  await openTagMenu();
  await pressControl('Report tag', 'menuitem');

  await pressControl('Send report');

  expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
});

test('a failed report keeps its note', async () => {
  const { services } = await openTagMenu();
  await fillReport();
  services.api.setError('POST /reports', { status: 500 });

  await pressControl('Send report');

  expect(await screen.findByText("Couldn't send your report")).toBeOnTheScreen();
  expect(screen.getByDisplayValue('This is my home')).toBeOnTheScreen();
});

test('dismissing a report with a note asks first', async () => {
  await openTagMenu();
  await fillReport();

  await pressControl('Dismiss');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test("a confirmed block names the tag's owner", async () => {
  const { services, tag } = await openTagMenu();
  await pressControl('Block @tom', 'menuitem');

  await pressControl('Block');

  expect(services.api.getRequests('POST /blocks')).toMatchObject([
    { body: { userId: tag.ownerId } },
  ]);
});

test.each([
  ['Report tag', 'Send report'],
  ['Block @tom', 'Block'],
])('"%s" opens no prompt while offline', async (itemLabel, submitLabel) => {
  const { services } = await openTagMenu();
  act(() => services.connectivity.setOnline(false));

  await pressControl(itemLabel, 'menuitem');

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: submitLabel })).not.toBeOnTheScreen();
});
