import {
  CHICAGO_CENTER,
  type DeviceSettings,
  LINK_CHANNEL_NAME,
  MILAN_CENTER,
  updateDeviceState,
} from '../deviceState';
import { describeSystemRequest } from './describeSystemRequest';
import { useDeviceState } from './useDeviceState';

const MAX_LISTED_REQUEST_COUNT = 5;
const POSITION_OPTIONS = [
  { label: 'Chicago', position: CHICAGO_CENTER },
  { label: 'Milan', position: MILAN_CENTER },
  { label: 'No GPS signal', position: null },
];

/** On a phone, the user leaves the app to change a permission in the system settings. */
function changePermission(changes: Partial<DeviceSettings>) {
  updateDeviceState({ ...changes, isInForeground: false });
  window.setTimeout(() => updateDeviceState({ isInForeground: true }), 100);
}

/** Converts a web link as the "Open in Pinfolio" button of its page does. */
function openLink(form: FormData) {
  const link = form.get('link') as string;
  const channel = new BroadcastChannel(LINK_CHANNEL_NAME);
  channel.postMessage(link.trim().replace(/^https?:\/\/[^/]+\//, 'pinfolio://'));
  channel.close();
}

export function DeviceControls() {
  const state = useDeviceState();
  const recentRequests = state.systemRequests.slice(-MAX_LISTED_REQUEST_COUNT).reverse();

  return (
    <aside className="device-controls">
      <h1>Pinfolio preview</h1>
      <label>
        Offline
        <input
          type="checkbox"
          checked={!state.isOnline}
          onChange={event => updateDeviceState({ isOnline: !event.target.checked })}
        />
      </label>
      <label>
        Location permission
        <input
          type="checkbox"
          checked={state.locationPermission === 'granted'}
          onChange={event =>
            changePermission({ locationPermission: event.target.checked ? 'granted' : 'denied' })
          }
        />
      </label>
      <label>
        Position
        <select
          value={POSITION_OPTIONS.findIndex(option => option.position?.lat === state.position?.lat)}
          onChange={event =>
            updateDeviceState({ position: POSITION_OPTIONS[event.target.selectedIndex]?.position })
          }
        >
          {POSITION_OPTIONS.map(({ label }, index) => (
            <option key={label} value={index}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <label>
        Photo permission
        <input
          type="checkbox"
          checked={state.isPhotoPermissionGranted}
          onChange={event => changePermission({ isPhotoPermissionGranted: event.target.checked })}
        />
      </label>
      <form action={openLink}>
        <input name="link" aria-label="Link" placeholder="Share link or magic link" required />
        <button>Open link</button>
      </form>
      <ul aria-label="Shared and opened">
        {recentRequests.map((request, index) => (
          <li key={index}>{describeSystemRequest(request)}</li>
        ))}
      </ul>
    </aside>
  );
}
