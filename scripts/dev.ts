/** Starts the API and Expo through their dev entries. Other arguments than --real-providers go to Expo. */
import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

const PYTHON_PATH = '.venv/bin/python';
const HEALTH_URL = 'http://127.0.0.1:8000/health';
const REAL_PROVIDERS_FLAG = '--real-providers';

const commandArguments = process.argv.slice(2);
const hasRealProviders = commandArguments.includes(REAL_PROVIDERS_FLAG);
const children: ChildProcess[] = [];

function stopChildren(): void {
  children.forEach((child) => child.kill());
}

/** When one child exits, the others stop too, and the first failure becomes this script's exit code. */
function superviseChild(child: ChildProcess): ChildProcess {
  children.push(child);
  return child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}

async function waitUntilHealthy(api: ChildProcess): Promise<boolean> {
  while (api.exitCode === null && !api.killed) {
    const response = await fetch(HEALTH_URL).catch(() => null);
    if (response?.ok) return true;
    await setTimeout(250);
  }
  return false;
}

async function main(): Promise<void> {
  if (spawnSync(PYTHON_PATH, ['-c', 'import fastapi, sqlmodel'], { cwd: 'server' }).status !== 0) {
    console.error(
      "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.lock",
    );
    process.exit(1);
  }
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

  const apiArguments = ['-m', 'dev', ...(hasRealProviders ? [REAL_PROVIDERS_FLAG] : [])];
  const api = superviseChild(
    spawn(PYTHON_PATH, apiArguments, { cwd: 'server', stdio: ['ignore', 'inherit', 'inherit'] }),
  );
  // Expo starts second, so that its output does not bury a start-up error of the API.
  if (!(await waitUntilHealthy(api))) return;

  const expoArguments = [
    'start',
    'dev',
    ...commandArguments.filter((argument) => argument !== REAL_PROVIDERS_FLAG),
  ];
  // EXPO_OFFLINE keeps Expo from asking for an account or calling its hosted services.
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_REAL_PROVIDERS: hasRealProviders ? '1' : '0',
  };
  superviseChild(spawn('expo', expoArguments, { env, stdio: 'inherit' }));
}

void main();
