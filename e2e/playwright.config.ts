import { defineConfig } from '@playwright/test';

import { DEV_SERVER_COMMAND, getPort, REPOSITORY_DIRECTORY } from '../dev/scripts/environment';
import { CHROMIUM_ARGUMENTS, findChromiumExecutable } from './support/chromium';
import { API_BASE_URL, OUTPUT_DIRECTORY, PORT_BASE, PREVIEW_URL } from './support/environment';

// A copy is served, so that a rebuild during the run deletes no served file.
const previewDirectory = JSON.stringify(`${OUTPUT_DIRECTORY}/preview`);

export const previewServer = {
  name: 'preview',
  command: [
    `mkdir -p ${previewDirectory}`,
    `cp -R dev/preview/dist/. ${previewDirectory}`,
    `npx sirv ${previewDirectory} --single --quiet --host 127.0.0.1 --port ${getPort(PORT_BASE, 'preview')}`,
  ].join(' && '),
  cwd: REPOSITORY_DIRECTORY,
  url: PREVIEW_URL,
  timeout: 120_000,
};

export default defineConfig({
  outputDir: OUTPUT_DIRECTORY,
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: { executablePath: findChromiumExecutable(), args: CHROMIUM_ARGUMENTS },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-IN',
    // The app must show India's date whatever the phone's zone.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    { name: 'screenshots', testDir: 'screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      name: 'server',
      command: `${DEV_SERVER_COMMAND} --temporary`,
      cwd: REPOSITORY_DIRECTORY,
      env: { PORT_BASE: String(PORT_BASE) },
      url: `${API_BASE_URL}/health`,
      timeout: 300_000,
      // SIGTERM, unlike the default SIGKILL, lets the server drop its temporary databases.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 60_000 },
    },
    previewServer,
  ],
});
