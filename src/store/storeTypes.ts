import type {
  Action,
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
  UnsubscribeListener,
} from '@reduxjs/toolkit';
import type { BaseQueryDependencies } from '../api/baseApi';
import type { Services } from '../services/ServicesContext';
import type { Mutex } from './createMutex';
import type { rootReducer } from './rootReducer';

export type StoreServices = Pick<
  Services,
  'apiClient' | 'fileStorage' | 'imageCache' | 'keyValueStorage' | 'photoResizer' | 'tokenStorage'
>;

export interface ThunkDependencies extends StoreServices, BaseQueryDependencies {
  /** Serializes storage writes and session changes. */
  storageMutex: Mutex;
  /** Serializes sync runs, so that at most one of their requests is in flight. */
  syncMutex: Mutex;
}

export type RootState = ReturnType<typeof rootReducer>;
type ListenerDispatch = (action: Action<'listenerMiddleware/add'>) => UnsubscribeListener;
export type AppDispatch = ListenerDispatch &
  ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
}
