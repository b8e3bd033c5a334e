import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';
import seedAccounts from './seed/accounts.json';
import {
  DATABASE_URL,
  DEVELOPMENT_PORTS as ports,
  SERVER_DIRECTORY,
  serverVariables,
} from './servers/environment';
import { assertPortIsFree, runPython, waitForPort } from './servers/processes';

const serverUrl = `http://localhost:${ports.server}`;
const djangoVariables = {
  DATABASE_URL,
  DJANGO_SETTINGS_MODULE: 'config.settings.development',
  PUBLIC_URL: serverVariables.PUBLIC_URL ?? serverUrl,
  // Mail is printed to a pipe, which Python would otherwise buffer.
  PYTHONUNBUFFERED: '1',
};

function buildPythonCommand(name: string, moduleArgs: string) {
  const command = `.venv/bin/python -m ${moduleArgs}`;
  return { name, command, cwd: SERVER_DIRECTORY, env: djangoVariables };
}

function listCommands() {
  const commands = [
    // The server listens on every interface, so that a phone on the same network reaches it.
    buildPythonCommand(
      'server',
      `uvicorn config.asgi:application --host 0.0.0.0 --port ${ports.server} --reload --no-access-log`,
    ),
    { name: 'metro', command: `react-native start --port ${ports.metro} --no-interactive` },
    {
      name: 'preview',
      command: `vite dev/preview --port ${ports.preview} --logLevel warn`,
      env: { PROXY_TARGET_URL: `http://127.0.0.1:${ports.server}` },
    },
  ];
  if (serverVariables.REDIS_URL) {
    commands.push(buildPythonCommand('worker', 'celery --app config --quiet worker --pool solo'));
  }
  return commands;
}

function printInstructions(): void {
  const networkAddress = Object.values(networkInterfaces())
    .flat()
    .find(entry => entry?.family === 'IPv4' && !entry.internal)?.address;
  const networkNote = networkAddress
    ? ` (on your network: http://${networkAddress}:${ports.server})`
    : '';
  const [mainHandle, ...otherHandles] = Object.keys(seedAccounts.displayNames);
  console.log(`
Pinfolio is running. Press Ctrl-C to stop it.

  Preview  http://localhost:${ports.preview}
  Server   ${serverUrl}${networkNote}
  Metro    http://localhost:${ports.metro}

  Sign in as ${mainHandle}@example.com with the password ${seedAccounts.password}
  Other accounts at example.com: ${otherHandles.join(', ')}
`);
}

async function startDevelopment(): Promise<void> {
  await assertPortIsFree(ports.server, 'SERVER_PORT');
  await assertPortIsFree(ports.preview, 'PREVIEW_PORT');
  await assertPortIsFree(ports.metro, 'METRO_PORT');
  runPython(['../dev/servers/database.py', 'prepare'], djangoVariables);
  runPython(['-m', 'seed'], { ...djangoVariables, PYTHONPATH: '../dev' });

  const { result } = concurrently(listCommands(), {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto'],
  });
  // concurrently has already printed which command failed.
  result.catch(() => process.exit(1));
  await Promise.all(Object.values(ports).map(waitForPort));
  printInstructions();
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
