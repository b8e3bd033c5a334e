import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createAppStore } from '../../src/store/createAppStore';
import { startSession } from '../../src/store/sessionThunks';
import { preventScrollingOfClippedViews } from './clippedViews';
import { PhoneFrame } from './frame/PhoneFrame';
import { SystemBars } from './frame/SystemBars';
import { getLaunchOptions } from './launchOptions';
import { createPreviewServices } from './services/createPreviewServices';
import './phoneScreen.css';

const MIN_FRAME_WINDOW_WIDTH = 760;

const root = createRoot(document.getElementById('root') as HTMLElement);

async function launchApp() {
  preventScrollingOfClippedViews();
  const services = createPreviewServices();
  const store = createAppStore(services);
  const { session } = getLaunchOptions();
  if (session !== undefined) {
    await store.dispatch(startSession(session));
  }
  root.render(
    <>
      <App services={services} store={store} />
      <SystemBars />
    </>,
  );
}

if (window.innerWidth >= MIN_FRAME_WINDOW_WIDTH) {
  root.render(<PhoneFrame />);
} else {
  void launchApp();
}
