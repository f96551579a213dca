import type { Page } from '@playwright/test';
import type { Role, TaskResponse } from '@roostdesk/contracts';

import { type Account, createAccount } from './accounts';
import { callApi } from './api';
import { getIndiaDate } from './dates';
import { PREVIEW_URL } from './environment';
import { expect } from './fixtures';
import { createOwnerWithRoom } from './records';

/** Goes offline but keeps serving the bundle, which a phone has installed, so a reload works. */
export async function disconnectApp(page: Page): Promise<void> {
  await page.route(`${PREVIEW_URL}/**`, async (route) => {
    const response = await fetch(route.request().url());
    await route.fulfill({
      contentType: response.headers.get('content-type') ?? undefined,
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  await page.context().setOffline(true);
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
