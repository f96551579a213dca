import type { Page } from '@playwright/test';

import {
  type Account,
  callApi,
  expect,
  fillField,
  getButton,
  getVisibleText,
  listItems,
  openAppAs,
  openTab,
  pressButton,
  signInThroughApp,
  test,
} from '../support';
import { addMember, createStaffWithTask } from '../support/members';
import { disconnectApp, reconnectApp, waitForStoredQueries } from '../support/offline';

/** Offline, a staff member marks a task done and raises a ticket. */
async function queueTaskAndTicket(page: Page) {
  const setup = await createStaffWithTask();
  await openAppAs(page, setup.account, { propertyId: setup.propertyId });
  await waitForStoredQueries(page, ['listTasks', 'listTickets', 'getWorkOptions']);
  await disconnectApp(page);

  await pressButton(page, /^Start/);
  await pressButton(page, /^Mark done/);
  await pressButton(page, 'Done');
  await openTab(page, 'My tickets');
  await pressButton(page, 'Raise ticket');
  await fillField(page, 'Title', 'Tap leaking');
  await pressButton(page, 'Raise ticket');
  await expectBothPending(page);
  return setup;
}

async function expectBothPending(page: Page) {
  await openTab(page, 'My tasks');
  await expect(getButton(page, /101.*Pending/)).toBeVisible();
  await openTab(page, 'My tickets');
  await expect(getButton(page, /Tap leaking.*Pending/)).toBeVisible();
}

async function expectBothSaved(page: Page, owner: Account) {
  await openTab(page, 'My tickets');
  await expect(getButton(page, /Tap leaking/)).toHaveCount(1);
  await expect(page.getByText('Pending', { exact: true })).toHaveCount(0);
  expect(await listItems(owner, '/tasks')).toMatchObject([{ status: 'done' }]);
  expect(await listItems(owner, '/tickets')).toMatchObject([{ title: 'Tap leaking' }]);
}

async function expireSessionAndReconnect(page: Page, account: Account) {
  await callApi(account, 'POST', '/auth/logout');
  await reconnectApp(page);
  await expect(page.getByText(/Your session has ended/)).toBeVisible();
}

async function signInToProperty(page: Page, { user }: Account) {
  await signInThroughApp(page, user.email);
  await pressButton(page, /Maple House/);
}

test('a task and a ticket are Pending offline, and saved after reconnecting', async ({ page }) => {
  const { owner } = await queueTaskAndTicket(page);

  await reconnectApp(page);

  await expectBothSaved(page, owner);
});

test('pending changes survive a restart while offline', async ({ page }) => {
  const { owner } = await queueTaskAndTicket(page);

  await page.goto('/');
  await expectBothPending(page);
  await reconnectApp(page);

  await expectBothSaved(page, owner);
});

test('pending changes survive a session that ends before reconnection', async ({ page }) => {
  const { owner, account } = await queueTaskAndTicket(page);

  await expireSessionAndReconnect(page, account);
  await signInToProperty(page, account);

  await expectBothSaved(page, owner);
});

test("a second user neither sees nor sends the first user's changes", async ({ page }) => {
  const { owner, account, propertyId } = await queueTaskAndTicket(page);
  await expireSessionAndReconnect(page, account);

  await signInToProperty(page, await addMember(owner, propertyId, 'staff'));
  await openTab(page, 'My tickets');
  await openTab(page, 'More');

  await expect(getVisibleText(page, 'Nothing waiting')).toBeVisible();
  await expect(page.getByText(/Tap leaking|Room cleaning/)).toHaveCount(0);
  expect(await listItems(owner, '/tickets')).toEqual([]);
});
