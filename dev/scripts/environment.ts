import { existsSync } from 'node:fs';
import path from 'node:path';

import portLayout from '../../apps/api/dev/ports.json';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
// exec replaces the shell, so that the caller signals and waits for the server itself.
export const DEV_SERVER_COMMAND = 'exec poetry -C apps/api run python -m dev';
export const DEFAULT_PORT_BASE = portLayout.defaultBase;

export type ServiceName = keyof typeof portLayout.offsets;

export function getPort(portBase: number, serviceName: ServiceName): number {
  return portBase + portLayout.offsets[serviceName];
}

/** Adds the variables of the repository's .env file that process.env does not define. */
export function loadEnvironmentFile(): void {
  const filePath = path.join(REPOSITORY_DIRECTORY, '.env');
  if (existsSync(filePath)) {
    process.loadEnvFile(filePath);
  }
}
