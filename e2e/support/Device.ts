import { readFile } from 'node:fs/promises';
import type { FileChooser, Locator, Page } from '@playwright/test';
import {
  DEVICE_STATE_KEY,
  type DeviceSettings,
  LINK_CHANNEL_NAME,
  type SystemRequest,
} from '../../dev/preview/deviceState';
import { buildLaunchQuery, type LaunchOptions } from '../../dev/preview/launchOptions';
import { TEST_PREVIEW_URL } from '../../dev/servers/testServer';
import type { Viewport } from '../../src/domain/geometry';
import { getSeedPhotoPath } from './photos';

const LONG_PRESS_DURATION_MS = 900;

/** One phone that runs the app. Its methods do what a user does outside the app's own controls. */
export class Device {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  async launchApp(options: LaunchOptions = {}) {
    await this.page.goto(`${TEST_PREVIEW_URL}/preview/?${buildLaunchQuery(options)}`);
    await this.page.locator('.system-bars').waitFor();
  }

  restartApp() {
    return this.launchApp();
  }

  updateSettings(changes: Partial<DeviceSettings>) {
    return this.page.evaluate(
      ([key, values]) => {
        const state = JSON.parse(localStorage.getItem(key) ?? '{}');
        localStorage.setItem(key, JSON.stringify({ ...state, ...values }));
        window.dispatchEvent(new Event('storage'));
      },
      [DEVICE_STATE_KEY, changes] as const,
    );
  }

  async returnToForeground() {
    await this.updateSettings({ isInForeground: false });
    await this.updateSettings({ isInForeground: true });
  }

  listSystemRequests(): Promise<SystemRequest[]> {
    return this.page.evaluate(
      key => JSON.parse(localStorage.getItem(key) ?? '{}').systemRequests ?? [],
      DEVICE_STATE_KEY,
    );
  }

  openLink(url: string) {
    return this.page.evaluate(
      ([channelName, message]) => new BroadcastChannel(channelName).postMessage(message),
      [LINK_CHANNEL_NAME, url] as const,
    );
  }

  openTab(name: 'Map' | 'Feed' | 'Lists' | 'Friends' | 'Profile') {
    return this.page.getByRole('tab', { name }).click();
  }

  private locateMap() {
    return this.page
      .locator('[data-viewport][data-interactive=true]')
      .filter({ visible: true })
      .last();
  }

  async getMapViewport(): Promise<Viewport> {
    return JSON.parse((await this.locateMap().getAttribute('data-viewport')) ?? '');
  }

  longPressMap(position = { x: 110, y: 270 }) {
    return this.locateMap().click({ position, delay: LONG_PRESS_DURATION_MS });
  }

  async pickDocument(button: Locator, files: Parameters<FileChooser['setFiles']>[0]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await chooser.setFiles(files);
  }

  pickPhotos(button: Locator, seedPhotoNames: string[]) {
    return this.pickDocument(button, seedPhotoNames.map(getSeedPhotoPath));
  }

  async receiveSharedFile(button: Locator) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), button.click()]);
    return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
  }
}
