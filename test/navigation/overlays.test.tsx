import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import { pressControl } from '../support/pressControl';
import { flushPromises, renderApp } from '../support/renderApp';

const SHEET_TITLE = 'Why are you reporting this?';

async function openReportSheet() {
  const services = createFakeServices();
  const tag = services.api.addTag(services.api.addUser());
  services.links.initialUrl = `pinfolio://share/tags/${tag.id}`;
  await renderApp({ services });
  await pressControl(/^More options/);
  await pressControl('Report tag', 'menuitem');
  await screen.findByText(SHEET_TITLE);
  return services;
}

test('a sheet closes when a link opens another screen', async () => {
  const { api, links } = await openReportSheet();
  const otherTag = api.addTag(api.addUser());

  act(() => links.receiveUrl(`pinfolio://share/tags/${otherTag.id}`));
  await flushPromises();

  expect(screen.queryByText(SHEET_TITLE)).not.toBeOnTheScreen();
});

test('a sheet closes when the session ends', async () => {
  const { api, appLifecycle } = await openReportSheet();
  api.revokeSessions();

  act(() => appLifecycle.setInForeground(false));
  act(() => appLifecycle.setInForeground(true));
  await flushPromises();

  expect(screen.queryByText(SHEET_TITLE)).not.toBeOnTheScreen();
});
