import type { Page } from '@playwright/test';

import { API_BASE_URL } from './environment';
import { expect } from './fixtures';

const API_URL_PATTERN = `${API_BASE_URL}/**`;

function setBrowserOnline(isOnline: boolean): void {
  Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
  window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
}

/** Unlike `setOffline`, this still serves the bundle. Each later page load starts offline. */
export async function disconnectApp(page: Page): Promise<void> {
  await page.route(API_URL_PATTERN, (route) => route.abort('internetdisconnected'));
  await page.addInitScript(setBrowserOnline, false);
  await page.evaluate(setBrowserOnline, false);
}

export async function reconnectApp(page: Page): Promise<void> {
  await page.unroute(API_URL_PATTERN);
  await page.evaluate(setBrowserOnline, true);
}

/** Waits until the stored cache has a result of each API operation in `operationIds`. */
export async function waitForStoredQueries(page: Page, operationIds: string[]): Promise<void> {
  await expect
    .poll(async () => {
      const storedCache = await page.evaluate(() => localStorage.getItem('cache:queries') ?? '');
      return operationIds.filter((operationId) => !storedCache.includes(`"${operationId}"`));
    })
    .toEqual([]);
}
