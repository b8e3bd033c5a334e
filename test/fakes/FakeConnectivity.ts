import type { Connectivity } from '../../src/services/network';
import { ListenerSet } from './ListenerSet';

export class FakeConnectivity implements Connectivity {
  isOnline = true;
  private readonly listeners = new ListenerSet<boolean>();

  addConnectivityListener(listener: (isOnline: boolean) => void) {
    listener(this.isOnline);
    return this.listeners.addListener(listener);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listeners.notifyListeners(isOnline);
  }
}
