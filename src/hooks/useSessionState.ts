import { useEffect, useState } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectCurrentUserId } from '../store/profileSelectors';

/** State for a component that outlives a session. It returns to null when the user changes. */
export function useSessionState<Value>(): [Value | null, (value: Value | null) => void] {
  const userId = useAppSelector(selectCurrentUserId);
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => setValue(null), [userId]);
  return [value, setValue];
}
