import type { Page } from '@playwright/test';
import type { BedResponse } from '@roostdesk/contracts';

import {
  callApi,
  createBooking,
  createOwnerWithRoom,
  expect,
  fillField,
  getButton,
  getIndiaDate,
  getMarketplaceBed,
  getVisibleText,
  listItems,
  openAppAs,
  pressButton,
  selectOption,
  setMarketplaceMode,
  test,
} from '../support';

async function fillTenant(page: Page) {
  await fillField(page, 'Tenant name', 'Siddharth Menon');
  await fillField(page, 'Phone', '+91 90000-00002');
}

/** Takes four taps from the Dashboard. */
async function bookVacantBed(page: Page) {
  await pressButton(page, /2 vacant beds/);
  await pressButton(page, 'Room 101 A, Vacant');
  await pressButton(page, 'Book this bed');
  await fillTenant(page);
  await pressButton(page, 'Save booking');
  await expect(getVisibleText(page, 'Booking saved')).toBeVisible();
}

test('a booking reserves its bed and opens two dues', async ({ page }) => {
  const { account, propertyId } = await createOwnerWithRoom();
  await openAppAs(page, account, { propertyId });

  await bookVacantBed(page);

  await expect(getVisibleText(page, 'Open')).toHaveCount(2);
  await pressButton(page, 'Back');
  await expect(getButton(page, /Room 101 A, Reserved/)).toBeVisible();
});

test('a booked bed is pending, then synced to the marketplace', async ({ page }) => {
  const { account, propertyId, bed } = await createOwnerWithRoom();
  const getSyncState = async () =>
    (await callApi<BedResponse>(account, 'GET', `/beds/${bed.id}`)).syncState;
  await expect.poll(getSyncState).toBe('synced');
  await setMarketplaceMode(propertyId, 'slow');
  await openAppAs(page, account, { propertyId });

  await Promise.all([
    bookVacantBed(page),
    expect.poll(getSyncState, { timeout: 90_000 }).toBe('pending'),
  ]);

  await expect.poll(getSyncState).toBe('synced');
  expect(await getMarketplaceBed(bed.id)).toMatchObject({ status: 'reserved' });
});

test('an occupied bed cannot be booked', async ({ page }) => {
  const { account, propertyId, bed } = await createOwnerWithRoom();
  await createBooking(account, bed.id, { checkInDate: getIndiaDate(-1) });
  await openAppAs(page, account, { propertyId });

  await pressButton(page, 'New booking');
  await fillTenant(page);
  await selectOption(page, 'Bed', 'Room 101 A');
  const refusal = page.waitForResponse((response) => response.status() === 422);
  await pressButton(page, 'Save booking');
  await refusal;

  await expect(getVisibleText(page, 'Bed not available')).toBeVisible();
  expect(await listItems(account, '/bookings')).toHaveLength(1);
});

test('marking a tenant checked in activates the booking', async ({ page }) => {
  const { account, propertyId, bed } = await createOwnerWithRoom();
  const booking = await createBooking(account, bed.id, { checkInDate: getIndiaDate(2) });
  await openAppAs(page, account, { propertyId, path: `/bookings/${booking.id}` });

  await pressButton(page, 'Mark checked in');

  await expect(getVisibleText(page, 'Active')).toBeVisible();
});

test('editing a reserved booking updates its advance due', async ({ page }) => {
  const { account, propertyId, bed } = await createOwnerWithRoom();
  const booking = await createBooking(account, bed.id, { checkInDate: getIndiaDate(2) });
  await openAppAs(page, account, { propertyId, path: `/bookings/${booking.id}` });

  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit booking');
  await fillField(page, 'Advance', '18,000');
  await pressButton(page, 'Save changes');

  await expect(getVisibleText(page, /^₹18,000 · due/)).toBeVisible();
});
