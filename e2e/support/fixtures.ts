import { test as baseTest, type BrowserContext, expect } from '@playwright/test';
import { DEVICE_STATE_KEY, type DeviceSettings } from '../../dev/preview/deviceState';
import { TEST_PORTS } from '../../dev/servers/environment';
import { resetTestDatabase, TEST_PREVIEW_URL } from '../../dev/servers/testServer';
import { Device } from './Device';
import { Mailbox } from './Mailbox';
import { createSession, createTestUser, type TestUser } from './TestUser';

interface OpenAppOptions extends Partial<DeviceSettings> {
  /** Without a user, the app starts signed out. */
  user?: TestUser;
  /** The URL that launches the app. */
  link?: string;
  /** The system's color scheme. */
  colorScheme?: 'dark' | 'light';
}

interface AppFixtures {
  createUser: typeof createTestUser;
  /** Each call starts the app on another phone, with its own storage and session. */
  openApp(options?: OpenAppOptions): Promise<Device>;
  mailbox: Mailbox;
}

export const testWithSharedData = baseTest.extend<AppFixtures>({
  createUser: ({}, provide) => provide(createTestUser),

  openApp: async ({ browser, colorScheme: defaultColorScheme }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provide(async ({ user, link, colorScheme = defaultColorScheme, ...settings } = {}) => {
      const deviceState = JSON.stringify({ hasBaseMap: false, ...settings });
      const localStorage = [{ name: DEVICE_STATE_KEY, value: deviceState }];
      const context = await browser.newContext({
        colorScheme,
        // Reanimated's exit animations clone elements, which makes locators ambiguous.
        reducedMotion: 'reduce',
        storageState: { cookies: [], origins: [{ origin: TEST_PREVIEW_URL, localStorage }] },
      });
      contexts.push(context);
      const device = new Device(await context.newPage());
      device.page.on('pageerror', error => pageErrors.push(error.stack || error.message));
      await device.launchApp({ link, session: user && (await createSession(user)) });
      return device;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  mailbox: [
    async ({}, provide) => {
      const mailbox = new Mailbox();
      await mailbox.start(TEST_PORTS.smtp);
      await provide(mailbox);
      await mailbox.stop();
    },
    { auto: true },
  ],
});

export const test = testWithSharedData.extend<{ emptyDatabase: void }>({
  emptyDatabase: [({}, provide) => provide(resetTestDatabase('e2e')), { auto: true }],
});

export { expect };
