import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { attachAuthorization } from './attachAuthorization';
import { createMutex } from './createMutex';
import { fetchWithOfflineCopy } from './offlineCopies';
import { rootReducer } from './rootReducer';
import type { AppStore, StoreServices, ThunkDependencies } from './storeTypes';

export function createAppStore(services: StoreServices): AppStore {
  const dependencies: ThunkDependencies = {
    ...services,
    fetchWithOfflineCopy: request => store.dispatch(fetchWithOfflineCopy(request)),
    storageMutex: createMutex(),
    syncMutex: createMutex(),
  };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse the whole state on each action, which is slow with many tags.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createListenerMiddleware().middleware, baseApi.middleware),
  });
  attachAuthorization(services.apiClient, store);
  return store;
}
