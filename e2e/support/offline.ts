import type { Page } from '@playwright/test';
import type { Role, TaskResponse } from '@roostdesk/contracts';

import { type Account, createAccount } from './accounts';
import { callApi } from './api';
import { getIndiaDate } from './dates';
import { API_BASE_URL } from './environment';
import { expect } from './fixtures';
import { createOwnerWithRoom } from './records';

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

export async function addMember(owner: Account, propertyId: string, role: Role): Promise<Account> {
  const member = await createAccount({ name: 'Sunita Devi' });
  const { email } = member.user;
  await callApi(owner, 'POST', '/memberships', { email, role, propertyIds: [propertyId] });
  return member;
}

/** `account` is a staff member whose only task is to clean room 101 today. */
export async function createStaffWithTask() {
  const { account: owner, propertyId, room } = await createOwnerWithRoom();
  const account = await addMember(owner, propertyId, 'staff');
  const task = await callApi<TaskResponse>(owner, 'POST', '/tasks', {
    propertyId,
    module: 'housekeeping',
    type: 'Room cleaning',
    roomId: room.id,
    assigneeId: account.user.id,
    dueDate: getIndiaDate(),
    recurrence: 'none',
  });
  return { owner, account, propertyId, task };
}
