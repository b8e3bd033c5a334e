import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { PYTHON_PATH, SERVER_DIRECTORY } from './environment';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

interface RunningProcess {
  exitEvent: Promise<unknown>;
  stop(): Promise<void>;
}

/** Runs the server's Python interpreter to completion. Its error output becomes the error message. */
export function runPython(args: string[], variables: NodeJS.ProcessEnv): void {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error('server/.venv is missing. Run: poetry -C server install');
  }
  const { status, stderr } = spawnSync(PYTHON_PATH, args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...variables },
    stdio: ['ignore', 'inherit', 'pipe'],
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw new Error(stderr.trim() || `python ${args.join(' ')} exited with status ${status}`);
  }
}

export function startPython(args: string[], variables: NodeJS.ProcessEnv): RunningProcess {
  const child = spawn(PYTHON_PATH, args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...variables },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exitEvent = once(child, 'exit');
  process.once('exit', () => child.kill('SIGKILL'));
  return {
    exitEvent,
    async stop() {
      child.kill('SIGKILL');
      await exitEvent;
    },
  };
}

async function isPortOpen(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function assertPortIsFree(port: number, variableName: string): Promise<void> {
  if (await isPortOpen(port)) {
    throw new Error(`Port ${port} is in use. Stop that process, or set ${variableName}.`);
  }
}

export async function waitForPort(port: number): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isPortOpen(port))) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Nothing listens on port ${port} after ${STARTUP_TIMEOUT_MS} ms`);
    }
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}
