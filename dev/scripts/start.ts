import { spawn, spawnSync } from 'node:child_process';
import path from 'node:path';

import { concurrently } from 'concurrently';
import { lanNetworkSync } from 'lan-network';

import {
  DEFAULT_PORT_BASE,
  DEV_SERVER_COMMAND,
  getPort,
  loadEnvironmentFile,
  REPOSITORY_DIRECTORY,
} from './environment';

loadEnvironmentFile();

// A setup fault is reported before Expo starts, so that its one line is the only output.
const setupCheck = spawnSync(`${DEV_SERVER_COMMAND} --check`, { shell: true, stdio: 'inherit' });
if (setupCheck.status !== 0) {
  process.exit(1);
}

const portBase = Number(process.env.PORT_BASE ?? DEFAULT_PORT_BASE);
const apiPort = getPort(portBase, 'api');
const previewPort = getPort(portBase, 'preview');
const phoneApiBaseUrl = process.env.API_BASE_URL ?? `http://${lanNetworkSync().address}:${apiPort}`;

process.stdout.write(`
Starting Roostdesk. Ctrl-C stops everything.

  Browser preview   http://localhost:${previewPort}
  Phone             scan the QR code with Expo Go; the app calls ${phoneApiBaseUrl}

`);

// concurrently signals a whole process tree at once, but the server stops its own in order.
const server = spawn(DEV_SERVER_COMMAND, { shell: true, stdio: ['ignore', 'inherit', 'inherit'] });

const expo = concurrently(
  [
    {
      name: 'phone',
      command: `npx expo start --go --port ${getPort(portBase, 'metro')}`,
      cwd: path.join(REPOSITORY_DIRECTORY, 'apps/mobile'),
      env: { API_BASE_URL: phoneApiBaseUrl },
      // Expo prints its QR code and reads keys only when it has the terminal.
      raw: true,
    },
    {
      name: 'preview',
      command: `npx expo start --web --port ${previewPort}`,
      cwd: path.join(REPOSITORY_DIRECTORY, 'dev/preview'),
      env: { BROWSER: 'none', EXPO_PUBLIC_API_BASE_URL: `http://127.0.0.1:${apiPort}` },
    },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

server.on('exit', () => expo.commands.forEach((command) => command.kill()));
expo.result
  .finally(() => server.kill())
  .catch(() => {
    process.exitCode = 1;
  });
