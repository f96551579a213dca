import path from 'node:path';

import {
  getPort,
  loadEnvironmentFile,
  REPOSITORY_DIRECTORY,
  type ServiceName,
} from '../../dev/scripts/environment';

loadEnvironmentFile();

export const PORT_BASE = Number(process.env.E2E_PORT_BASE ?? 8500);

function getServiceUrl(serviceName: ServiceName): string {
  return `http://127.0.0.1:${getPort(PORT_BASE, serviceName)}`;
}

export const API_BASE_URL = getServiceUrl('api');
export const PREVIEW_URL = getServiceUrl('preview');
export const MARKETPLACE_URL = getServiceUrl('marketplace');
export const INBOX_URL = getServiceUrl('inbox');

// One directory per PORT_BASE lets several runs share a checkout.
export const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'test-results', String(PORT_BASE));
