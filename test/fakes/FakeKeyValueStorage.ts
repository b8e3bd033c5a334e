import type { KeyValueStorage } from '../../src/services/storage';

const MAX_VALUE_BYTES = 2 * 1024 * 1024;

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  writeError: Error | null = null;

  async listKeys() {
    return [...this.values.keys()];
  }

  async readValues(keys: string[]) {
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async writeValues(entries: Record<string, string>) {
    if (this.writeError) {
      throw this.writeError;
    }
    for (const [key, value] of Object.entries(entries)) {
      if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
        throw new Error(`The value of key ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
      }
    }
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  }

  async deleteValues(keys: string[]) {
    keys.forEach(key => this.values.delete(key));
  }
}
