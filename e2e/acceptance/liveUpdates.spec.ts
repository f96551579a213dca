import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { PushMessage } from '@roostdesk/contracts';

import {
  type Account,
  createBooking,
  createOwnerWithProperty,
  createOwnerWithRoom,
  createProperty,
  expect,
  getButton,
  getIndiaDate,
  getVisibleText,
  listItems,
  listMail,
  openAppAs,
  pressButton,
  sendVisitRequest,
  test,
} from '../support';

/** Resolves once the server has subscribed the app, so that it misses no later event. */
async function openSubscribedApp(page: Page, account: Account, propertyId: string, path: string) {
  const firstFrame = new Promise((resolve) =>
    page.once('websocket', (socket) => socket.once('framereceived', resolve)),
  );
  await openAppAs(page, account, { propertyId, path });
  await firstFrame;
  await page.waitForLoadState('networkidle');
}

function requestVisit(propertyId: string) {
  return sendVisitRequest({
    propertyId,
    visitorName: 'Kavya Rao',
    visitorPhone: '9000000002',
    scheduledAt: `${getIndiaDate(1)}T11:00:00+05:30`,
  });
}

test('a booking made elsewhere appears in the open list', async ({ page }) => {
  const { account, propertyId, bed } = await createOwnerWithRoom();
  await openSubscribedApp(page, account, propertyId, '/tenants');

  await createBooking(account, bed.id);

  await expect(getVisibleText(page, 'Aarav Sharma')).toBeVisible();
});

test('a visit request shows a banner that opens the visit', async ({ page }) => {
  const { account, propertyId } = await createOwnerWithProperty();
  await openSubscribedApp(page, account, propertyId, '/more');

  await requestVisit(propertyId);
  await pressButton(page, /New visit request/);

  await expect(page).toHaveURL(/\/visits\//);
  await expect(getVisibleText(page, 'Kavya Rao')).toBeVisible();
});

test('a visit request reaches the inbox and the e-mail of a closed app', async ({ page }) => {
  const { account, propertyId } = await createOwnerWithProperty();

  await requestVisit(propertyId);
  await openAppAs(page, account, { propertyId });
  await pressButton(page, 'Notifications, 1 unread');

  await expect(getButton(page, /Kavya Rao would like to visit on .* at 11:00 am/)).toBeVisible();
  await expect
    .poll(async () => (await listMail(account.user.email))[0]?.subject)
    .toBe('New visit request at Maple House');
});

test('the server honours a switch that is turned off', async ({ page }) => {
  const { account, propertyId } = await createOwnerWithProperty();
  await openAppAs(page, account, { propertyId, path: '/more/settings' });

  const savedResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'Visit requests' }).first().click();
  await savedResponse;
  await requestVisit(propertyId);

  expect(await listItems(account, '/notifications')).toEqual([]);
});

test('a scripted push message opens its screen in another property', async ({ page }) => {
  const { account, propertyId, bed } = await createOwnerWithRoom();
  const otherProperty = await createProperty(account, { name: 'Cedar Court' });
  const script: PushMessage[] = [
    { id: randomUUID(), kind: 'booking_conflicted', propertyId, recordId: bed.id },
  ];
  await page.addInitScript(
    (value) => Object.assign(globalThis, { ROOSTDESK_PUSH_SCRIPT: value }),
    script,
  );
  await openAppAs(page, account, { propertyId: otherProperty.id });

  await pressButton(page, /Online booking refused/);

  await expect(page).toHaveURL('/operations/rooms');
  await expect(getVisibleText(page, '101')).toBeVisible();
});

test('an unreachable WebSocket shows no error', async ({ page }) => {
  const { account, propertyId } = await createOwnerWithRoom();
  await page.routeWebSocket('**/events', (socket) => socket.close());

  await openAppAs(page, account, { propertyId });

  await expect(getVisibleText(page, '2 vacant beds')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
