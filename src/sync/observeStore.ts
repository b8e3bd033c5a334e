import type { Unsubscribe } from '../services/system';
import type { AppStore, RootState } from '../store/storeTypes';

/** Calls `listener` with the selected value, now and after each change of it. */
export function observeStore<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let previousValue = select(store.getState());
  const unsubscribe = store.subscribe(() => {
    const value = select(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
  listener(previousValue);
  return unsubscribe;
}
