import { spawn, type ChildProcess } from 'node:child_process';

import { DEV_SERVER_COMMAND, REPOSITORY_DIRECTORY } from '../../../dev/scripts/environment';
import { API_BASE_URL, PORT_BASE } from '../../support/environment';

const READY_MESSAGE = 'The server is ready';

declare global {
  /** Jest's way to pass a value from its global setup to its global teardown. */
  var serverProcess: ChildProcess;
}

export default function startServer(): Promise<void> {
  // Expo's fetch is a native module. This flag leaves Node's fetch in place.
  Object.assign(process.env, { API_BASE_URL, EXPO_PUBLIC_USE_RN_FETCH: '1' });

  const server = spawn(`${DEV_SERVER_COMMAND} --temporary`, {
    shell: true,
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, PORT_BASE: String(PORT_BASE) },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.serverProcess = server;
  // Jest skips its global teardown after a crash.
  process.once('exit', () => server.kill());

  return new Promise((resolve, reject) => {
    server.stdout.on('data', (output: Buffer) => output.includes(READY_MESSAGE) && resolve());
    server.on('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode}`)));
  });
}
