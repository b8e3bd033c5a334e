import type { Unsubscribe } from '../../src/services/system';

export class ListenerSet<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  addListener(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  notifyListeners(value: Value) {
    this.listeners.forEach(listener => listener(value));
  }
}
