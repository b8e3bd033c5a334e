import path from 'node:path';
import { PROJECT_DIRECTORY, TEST_PORTS } from '../../dev/servers/environment';
import { startTestServer, TEST_SERVER_URL } from '../../dev/servers/testServer';

/** Starts the API and a production build of the preview. Returns the function that stops both. */
export async function startServers(suiteName: string): Promise<() => Promise<void>> {
  const vite = await import('vite');
  const root = path.join(PROJECT_DIRECTORY, 'dev/preview');
  process.env.PROXY_TARGET_URL = TEST_SERVER_URL;

  await vite.build({ root, logLevel: 'error' });
  const apiServer = await startTestServer(suiteName);
  // The proxy logs an error for every socket that a closing page resets.
  const previewServer = await vite.preview({
    root,
    logLevel: 'silent',
    preview: { port: TEST_PORTS.preview },
  });
  return async () => {
    await previewServer.close();
    await apiServer.stop();
  };
}
