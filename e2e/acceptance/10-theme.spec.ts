import type { Device } from '../support/Device';
import { expect, test } from '../support/fixtures';

const DARK_THEME_TEXT_COLOR = 'rgb(246, 240, 233)';
const LIGHT_THEME_TEXT_COLOR = 'rgb(33, 26, 21)';

async function expectTextColorOnEveryTab(device: Device, expectedColor: string) {
  await device.openTab('Map');
  await expect(device.page.getByText('Near me')).toHaveCSS('color', expectedColor);
  for (const name of ['Feed', 'Lists', 'Friends', 'Profile'] as const) {
    await device.openTab(name);
    const title = device.page.getByRole('heading', { name, exact: true });
    await expect(title).toHaveCSS('color', expectedColor);
  }
}

for (const isOnline of [true, false]) {
  test(`Light applies to every screen and stays after a restart, ${isOnline ? 'online' : 'offline'}`, async ({
    createUser,
    openApp,
  }) => {
    const device = await openApp({
      user: await createUser({ theme: 'dark' }),
      colorScheme: 'dark',
    });
    await expectTextColorOnEveryTab(device, DARK_THEME_TEXT_COLOR);
    await device.updateSettings({ isOnline });

    await device.page.getByRole('radio', { name: 'Light' }).click();

    await expectTextColorOnEveryTab(device, LIGHT_THEME_TEXT_COLOR);
    await device.restartApp();
    await expectTextColorOnEveryTab(device, LIGHT_THEME_TEXT_COLOR);
  });
}
