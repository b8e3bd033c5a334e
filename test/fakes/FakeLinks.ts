import type { Links } from '../../src/services/system';
import { ListenerSet } from './ListenerSet';

export class FakeLinks implements Links {
  initialUrl: string | null = null;
  readonly openedUrls: string[] = [];
  settingsOpenCount = 0;
  private readonly listeners = new ListenerSet<string>();

  async getInitialUrl() {
    return this.initialUrl;
  }

  addUrlListener(listener: (url: string) => void) {
    return this.listeners.addListener(listener);
  }

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }

  async openSystemSettings() {
    this.settingsOpenCount += 1;
  }

  receiveUrl(url: string) {
    this.listeners.notifyListeners(url);
  }
}
