import { test as baseTest, expect } from '@playwright/test';

import { API_BASE_URL } from './environment';
import { createClientIpHeader } from './http';

// Chromium itself logs these for each 4xx or 5xx response and each dropped connection.
const BROWSER_NETWORK_MESSAGE = /^(Failed to load resource|WebSocket connection to)/;

export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    await context.addInitScript((apiBaseUrl) => {
      Object.assign(globalThis, { ROOSTDESK_API_BASE_URL: apiBaseUrl });
    }, API_BASE_URL);
    await context.setExtraHTTPHeaders(createClientIpHeader());

    const errorMessages: string[] = [];
    context.on('weberror', (webError) => {
      errorMessages.push(webError.error().stack ?? webError.error().message);
    });
    context.on('console', (message) => {
      const isErrorOrWarning = ['error', 'warning'].includes(message.type());
      if (isErrorOrWarning && !BROWSER_NETWORK_MESSAGE.test(message.text())) {
        errorMessages.push(`console.${message.type()}: ${message.text()}`);
      }
    });

    await runTest(context);

    expect(errorMessages, 'page errors, console errors and console warnings').toEqual([]);
  },
});

export { expect };
