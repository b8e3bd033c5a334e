import { DeviceControls } from './DeviceControls';
import './phoneFrame.css';

/** The iframe loads this page again, in a window that is narrow enough to show only the app. */
export function PhoneFrame() {
  return (
    <main className="phone-frame">
      <iframe title="Pinfolio" src={`${import.meta.env.BASE_URL}index.html${location.search}`} />
      <DeviceControls />
    </main>
  );
}
