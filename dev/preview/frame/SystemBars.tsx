import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useState } from 'react';
import { describeSystemRequest } from './describeSystemRequest';
import { useDeviceState } from './useDeviceState';

const STATUS_ICONS = ['signal', 'wifi', 'battery'] as const;

/**
 * What the operating system draws over the app. Its text is CSS content, so that a browser test
 * never mistakes it for the app's.
 */
export function SystemBars() {
  const { isOnline, systemRequests } = useDeviceState();
  const [initialRequestCount] = useState(systemRequests.length);
  const latestRequest = systemRequests.slice(initialRequestCount).at(-1);
  const iconNames = isOnline ? STATUS_ICONS : (['airplane', 'battery'] as const);

  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        {iconNames.map(name => (
          <MaterialDesignIcons key={name} name={name} size={16} color="currentColor" />
        ))}
      </div>
      {latestRequest !== undefined && (
        <div
          key={systemRequests.length}
          className="system-notice"
          data-text={describeSystemRequest(latestRequest)}
        />
      )}
      <div className="home-indicator" />
    </div>
  );
}
