import { expect, request } from '@playwright/test';
import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

/** Starts the server's dev entry on a free port and a temporary database. */
export async function startDevServer() {
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const serverProcess = spawn(
    '.venv/bin/python',
    ['-m', 'dev', '--port', `${port}`, '--temporary-database'],
    {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'ignore', 'pipe'],
    },
  );
  let errorOutput = '';
  serverProcess.stderr.on('data', (chunk) => (errorOutput += chunk));

  /** Calls the API and its /dev controls, and throws on an error status. */
  const api = await request.newContext({
    baseURL: url,
    failOnStatusCode: true,
    // The server can close an idle connection just as a request reuses it.
    extraHTTPHeaders: { Connection: 'close' },
  });
  const readiness = expect(() => api.get('/health/ready')).toPass({ timeout: 60_000, intervals: [250] });
  await Promise.race([readiness, once(serverProcess, 'close')]);
  if (serverProcess.exitCode !== null) throw new Error(`The dev server exited: ${errorOutput}`);

  async function stop() {
    await api.dispose();
    serverProcess.kill('SIGINT');
    await once(serverProcess, 'exit');
  }
  return { url, api, stop };
}
