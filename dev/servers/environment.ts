import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

const serverEnvPath = path.join(SERVER_DIRECTORY, '.env');
const fileVariables = existsSync(serverEnvPath)
  ? parseEnv(readFileSync(serverEnvPath, 'utf8'))
  : {};

/** The variables that the server sees: `server/.env`, overridden by the process environment. */
export const serverVariables: NodeJS.ProcessEnv = { ...fileVariables, ...process.env };

export const DATABASE_URL = serverVariables.DATABASE_URL ?? 'postgres:///pinfolio';

export const DEVELOPMENT_PORTS = {
  server: Number(serverVariables.SERVER_PORT ?? 8000),
  preview: Number(serverVariables.PREVIEW_PORT ?? 5173),
  metro: Number(serverVariables.METRO_PORT ?? 8081),
};

const firstTestPort = Number(serverVariables.TEST_PORT ?? 18000);

export const TEST_PORTS = {
  server: firstTestPort,
  preview: firstTestPort + 1,
  smtp: firstTestPort + 2,
};
