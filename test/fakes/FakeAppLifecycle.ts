import type { AppLifecycle } from '../../src/services/system';
import { ListenerSet } from './ListenerSet';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new ListenerSet<boolean>();

  addForegroundListener(listener: (isInForeground: boolean) => void) {
    return this.listeners.addListener(listener);
  }

  setInForeground(isInForeground: boolean) {
    this.listeners.notifyListeners(isInForeground);
  }
}
