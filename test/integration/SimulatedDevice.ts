import { AsyncLocalStorage } from 'node:async_hooks';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { createApiClient } from '../../src/api/apiClient';
import type { LocalFile } from '../../src/services/files';
import { createAppStore } from '../../src/store/createAppStore';
import { selectToken } from '../../src/store/sessionSlice';
import type { AppStore, AppThunk, RootState } from '../../src/store/storeTypes';
import { startSync } from '../../src/sync/startSync';
import { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';
import { FakeConnectivity } from '../fakes/FakeConnectivity';
import { FakeFileStorage } from '../fakes/FakeFileStorage';
import { FakeImageCache } from '../fakes/FakeImageCache';
import { FakeKeyValueStorage } from '../fakes/FakeKeyValueStorage';
import { FakePhotoResizer } from '../fakes/FakePhotoResizer';
import { FakeTokenStorage } from '../fakes/FakeTokenStorage';
import { FakeWebSocket } from '../fakes/FakeWebSocket';
import { SimulatedNetwork } from './SimulatedNetwork';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

// Both devices run in one process, so Date.now finds its device through the async context.
const runningDevice = new AsyncLocalStorage<SimulatedDevice>();
const getSystemTimeMs = Date.now;
Date.now = () => getSystemTimeMs() + (runningDevice.getStore()?.clockSkewMs ?? 0);

class NodeFileStorage extends FakeFileStorage {
  async appendFileToForm(form: FormData, fieldName: string, file: LocalFile) {
    form.append(fieldName, new Blob([ONE_PIXEL_PNG]), file.name);
  }
}

/** One launch of the app. */
interface AppProcess {
  store: AppStore;
  stopSync(): void;
  /** At zero the process is dead: its storage calls have no effect and never return. */
  storageQuota: { remainingCallCount: number };
}

/** The app's real store and sync loop, with in-memory storage and its own clock and network. */
export class SimulatedDevice {
  readonly network = new SimulatedNetwork();
  readonly fileStorage = new NodeFileStorage();
  clockSkewMs: number;
  /** After a forward jump the server caps this device's edit times at their arrival time. */
  hasClockJumpedForward = false;
  private readonly serverUrl: string;
  private readonly appLifecycle = new FakeAppLifecycle();
  private readonly connectivity = new FakeConnectivity();
  private readonly keyValueStorage = new FakeKeyValueStorage();
  private readonly tokenStorage = new FakeTokenStorage();
  private process: AppProcess;

  constructor(serverUrl: string, clockSkewMs: number) {
    this.serverUrl = serverUrl;
    this.clockSkewMs = clockSkewMs;
    this.process = runningDevice.run(this, () => this.launchApp());
  }

  /** Runs `action` with this device's clock, then lets the app proceed until it has to wait. */
  async runAction<Result>(action: () => Result): Promise<Awaited<Result>> {
    const result = await runningDevice.run(this, action);
    await flushMicrotasks();
    return result;
  }

  dispatch<Result>(thunk: AppThunk<Result>) {
    return this.runAction(() => this.process.store.dispatch(thunk));
  }

  select<Result>(selector: (state: RootState) => Result) {
    return selector(this.process.store.getState());
  }

  getToken() {
    return this.select(selectToken);
  }

  setOnline(isOnline: boolean) {
    return this.runAction(() => this.connectivity.setOnline(isOnline));
  }

  returnToForeground() {
    return this.runAction(() => {
      this.appLifecycle.setInForeground(false);
      this.appLifecycle.setInForeground(true);
    });
  }

  /** Delivers requests and responses until the app sends no more. */
  async completeRequests() {
    while (this.network.hasInFlightRequest()) {
      await this.runAction(() => this.network.deliverResponse());
    }
  }

  killAfterStorageCalls(callCount: number) {
    this.process.storageQuota.remainingCallCount = callCount;
  }

  async killApp() {
    this.killAfterStorageCalls(0);
    this.process.stopSync();
    while (this.network.hasInFlightRequest()) {
      await this.runAction(() => this.network.failRequest());
    }
  }

  async restartApp() {
    await this.killApp();
    this.process = await this.runAction(() => this.launchApp());
  }

  private launchApp(): AppProcess {
    const storageQuota = { remainingCallCount: Infinity };
    const store = createAppStore({
      apiClient: createApiClient({ serverUrl: this.serverUrl, adapter: this.network.adapter }),
      fileStorage: limitCalls(this.fileStorage, storageQuota),
      imageCache: new FakeImageCache(),
      keyValueStorage: limitCalls(this.keyValueStorage, storageQuota),
      photoResizer: new FakePhotoResizer(),
      tokenStorage: limitCalls(this.tokenStorage, storageQuota),
    });
    const stopSync = startSync(store, {
      appLifecycle: this.appLifecycle,
      config: { appVersion: '1.0.0', serverUrl: this.serverUrl },
      connectivity: this.connectivity,
      createWebSocket: url => new FakeWebSocket(url) as unknown as WebSocket,
    });
    return { store, stopSync, storageQuota };
  }
}

function limitCalls<Storage extends object>(storage: Storage, quota: AppProcess['storageQuota']) {
  return new Proxy(storage, {
    get:
      (target, methodName) =>
      (...args: unknown[]) => {
        quota.remainingCallCount -= 1;
        return quota.remainingCallCount >= 0 ? target[methodName](...args) : new Promise(() => {});
      },
  });
}
