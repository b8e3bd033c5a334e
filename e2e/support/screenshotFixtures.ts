import path from 'node:path';
import type { Page } from '@playwright/test';
import seedAccounts from '../../dev/seed/accounts.json';
import { PROJECT_DIRECTORY } from '../../dev/servers/environment';
import { updateCurrentUser } from '../../src/api/generated';
import { createSession, TestUser } from './TestUser';
import { expect, testWithSharedData } from './fixtures';

const SETTLE_DELAY_MS = 400;
const DRAWING_TIMEOUT_MS = 60_000;

interface ScreenshotFixtures {
  logInSeedUser(handle: string): Promise<TestUser>;
  /** Writes `screenshots/<project>/<name>.png` once the maps and images are drawn. */
  saveScreenshot(page: Page, name: string): Promise<void>;
}

function isDrawingComplete(): boolean {
  const loadingElements = [...document.querySelectorAll('[data-loading]')];
  return !loadingElements.some(element => element.checkVisibility());
}

export const test = testWithSharedData.extend<ScreenshotFixtures>({
  openApp: ({ openApp, colorScheme }, provide) =>
    provide(async (options = {}) => {
      if (options.user !== undefined) {
        const theme = colorScheme === 'dark' ? 'dark' : 'light';
        await updateCurrentUser({ client: options.user.client, body: { theme } });
      }
      return openApp({ hasBaseMap: true, ...options });
    }),

  logInSeedUser: ({}, provide) =>
    provide(async handle => {
      const { password } = seedAccounts;
      const session = await createSession({ email: `${handle}@example.com`, password });
      return new TestUser(session, password);
    }),

  saveScreenshot: ({}, provide, { project }) =>
    provide(async (page, name) => {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.waitForFunction(isDrawingComplete, null, { timeout: DRAWING_TIMEOUT_MS });
      const outputPath = path.join(PROJECT_DIRECTORY, 'screenshots', project.name, `${name}.png`);
      await page.screenshot({ path: outputPath, animations: 'disabled' });
    }),
});

export { expect };
