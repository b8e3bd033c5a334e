import { useEffect, useState } from 'react';
import { addDeviceStateListener, type DeviceState, getDeviceState } from '../deviceState';

export function useDeviceState(): DeviceState {
  const [state, setState] = useState(getDeviceState);
  useEffect(() => addDeviceStateListener(() => setState(getDeviceState())), []);
  return state;
}
