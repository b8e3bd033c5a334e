import type { CurrentUser } from '../../src/api/generated';
import { pickTagFields, type TagFields, type TagInput } from '../../src/domain/tag';
import { createAppStore } from '../../src/store/createAppStore';
import { selectListIdsWithTag, selectOwnList } from '../../src/store/listSelectors';
import { importPhoto } from '../../src/store/photoFiles';
import { startSession } from '../../src/store/sessionThunks';
import type { AppStore, AppThunk, RootState } from '../../src/store/storeTypes';
import { selectOwnTag } from '../../src/store/tagSelectors';
import { startSync } from '../../src/sync/startSync';
import { addTag } from '../../src/sync/tagWrites';
import { buildTagInput } from '../factories/tags';
import { FakeApi } from '../fakes/FakeApi';
import { createFakeServices, type FakeServices, renewApiClient } from '../fakes/createFakeServices';

/** Advances Jest's fake clock, and runs every promise callback that becomes ready. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** The store and the sync loop on fake services, without screens. */
export class TestDevice {
  readonly api: FakeApi;
  readonly services: FakeServices;
  store: AppStore;
  private stopSync = () => {};

  constructor(api = new FakeApi()) {
    this.api = api;
    this.services = createFakeServices({ api });
    this.store = this.createStore();
  }

  /** Launches the app. Only storage and files remain from an earlier launch. */
  async launchApp() {
    this.stopSync();
    this.store = this.createStore();
    this.stopSync = startSync(this.store, this.services);
    await advanceTime();
  }

  /** Dispatches `thunk`, then lets the sync run that it starts proceed as far as it can. */
  async dispatch<Result>(thunk: AppThunk<Result>) {
    const result = await this.store.dispatch(thunk);
    await advanceTime();
    return result;
  }

  select<Result>(selector: (state: RootState) => Result) {
    return selector(this.store.getState());
  }

  signIn(user: CurrentUser) {
    return this.dispatch(startSession(this.api.createSession(user)));
  }

  async setOnline(isOnline: boolean) {
    this.services.connectivity.setOnline(isOnline);
    await advanceTime();
  }

  async addTag(fields: Partial<TagFields> = {}, { photoCount = 0, listIds = [] as string[] } = {}) {
    const photos = [];
    for (let index = 0; index < photoCount; index += 1) {
      photos.push(await this.dispatch(importPhoto(`file:///tmp/picked-${index}.heic`)));
    }
    return this.dispatch(addTag({ ...buildTagInput(fields), photos, listIds }));
  }

  getTag(tagId: string) {
    return this.select(state => selectOwnTag(state, tagId));
  }

  getList(listId: string) {
    return this.select(state => selectOwnList(state, listId));
  }

  /** Returns the values that Tag editor opens with. */
  getTagInput(tagId: string): TagInput {
    const tag = this.getTag(tagId);
    if (!tag) {
      throw new Error(`The tag ${tagId} is not on the device`);
    }
    const listIds = this.select(state => selectListIdsWithTag(state, tagId));
    return { fields: pickTagFields(tag), photos: tag.photos, listIds };
  }

  getStoredText() {
    return [...this.services.keyValueStorage.values].flat().join('\n');
  }

  private createStore() {
    return createAppStore(renewApiClient(this.services));
  }
}

export async function createSignedInDevice(api = new FakeApi(), user = api.addUser()) {
  const device = new TestDevice(api);
  await device.launchApp();
  await device.signIn(user);
  return { api, device, user };
}
