import { rmSync } from 'node:fs';
import path from 'node:path';
import { DATABASE_URL, PROJECT_DIRECTORY, serverVariables, TEST_PORTS } from './environment';
import { assertPortIsFree, runPython, startPython, waitForPort } from './processes';

export const TEST_SERVER_URL = `http://127.0.0.1:${TEST_PORTS.server}`;
export const TEST_PREVIEW_URL = `http://localhost:${TEST_PORTS.preview}`;

const UVICORN_ARGS =
  `-m uvicorn config.asgi:application --port ${TEST_PORTS.server} --log-level warning ` +
  // With the default of 5 seconds, Node can reuse a connection that the server is closing.
  '--timeout-keep-alive 600';
const CELERY_ARGS = '-m celery --app config --quiet worker --pool solo --without-mingle';

export interface TestServer {
  url: string;
  stop(): Promise<void>;
}

function buildTestVariables(suiteName: string) {
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname += `_${suiteName}`;
  return {
    DATABASE_URL: databaseUrl.href,
    DEBUG: 'false',
    DJANGO_SETTINGS_MODULE: 'servers.test_settings',
    EMAIL_URL: `smtp://127.0.0.1:${TEST_PORTS.smtp}`,
    LOG_LEVEL: 'ERROR',
    MEDIA_ROOT: path.join(PROJECT_DIRECTORY, '.cache/media', suiteName),
    PUBLIC_URL: TEST_PREVIEW_URL,
    PYTHONPATH: '../dev',
    // Not the developer's REDIS_URL, whose worker would run these tasks on another database.
    REDIS_URL: serverVariables.TEST_REDIS_URL ?? '',
  };
}

/** Deletes all user data in the database of `suiteName`, which it creates if necessary. */
export function resetTestDatabase(suiteName: string): void {
  runPython(['../dev/servers/database.py', 'reset'], buildTestVariables(suiteName));
}

export function seedTestDatabase(suiteName: string): void {
  runPython(['-m', 'seed'], buildTestVariables(suiteName));
}

/**
 * Starts the real server on the empty database `<name in DATABASE_URL>_<suiteName>`, with a Celery
 * worker if TEST_REDIS_URL is set.
 */
export async function startTestServer(suiteName: string): Promise<TestServer> {
  const variables = buildTestVariables(suiteName);
  await assertPortIsFree(TEST_PORTS.server, 'TEST_PORT');
  resetTestDatabase(suiteName);
  rmSync(variables.MEDIA_ROOT, { recursive: true, force: true });

  const commands = variables.REDIS_URL === '' ? [UVICORN_ARGS] : [UVICORN_ARGS, CELERY_ARGS];
  const processes = commands.map(command => startPython(command.split(' '), variables));
  const earlyExits = processes.map(async ({ exitEvent }) => {
    await exitEvent;
    throw new Error('A process of the test server exited during start-up');
  });
  await Promise.race([waitForPort(TEST_PORTS.server), ...earlyExits]);
  return {
    url: TEST_SERVER_URL,
    async stop() {
      await Promise.all(processes.map(runningProcess => runningProcess.stop()));
    },
  };
}
