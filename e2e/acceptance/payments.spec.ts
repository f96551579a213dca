import type { Page } from '@playwright/test';
import type { DueResponse } from '@roostdesk/contracts';

import {
  type Account,
  callApi,
  createBooking,
  createOwnerWithRoom,
  expect,
  fillField,
  getButton,
  getDemoAccount,
  getDemoPropertyId,
  getIndiaDate,
  getVisibleText,
  listItems,
  openAppAs,
  pressButton,
  test,
} from '../support';
import { createPaidStay } from '../support/rentCollection';

function payThroughApi(account: Account, due: DueResponse | undefined, amount: string) {
  return callApi(account, 'POST', '/payments', {
    dueId: due?.id,
    amount,
    mode: 'cash',
    paidOn: getIndiaDate(),
  });
}

/** Opens a booking whose advance is paid and whose rent of 9,000 is not. */
async function openBookingWithRentDue(page: Page) {
  const { account, propertyId, bed } = await createOwnerWithRoom();
  const booking = await createBooking(account, bed.id);
  const dues = await listItems<DueResponse>(account, `/dues?bookingId=${booking.id}`);
  await payThroughApi(
    account,
    dues.find(({ kind }) => kind === 'advance'),
    '9000.00',
  );
  await openAppAs(page, account, { propertyId, path: `/bookings/${booking.id}` });
  return { account, rentDue: dues.find(({ kind }) => kind === 'rent') };
}

async function enterPayment(page: Page, amount: string) {
  await pressButton(page, 'Record payment');
  await fillField(page, 'Amount', amount);
}

test('a due is partial after 4,000 and paid after 5,000 more', async ({ page }) => {
  await openBookingWithRentDue(page);

  await enterPayment(page, '4000');
  await pressButton(page, 'Record ₹4,000');
  await expect(getVisibleText(page, 'Partial')).toBeVisible();
  await expect(getVisibleText(page, 'Pending')).toHaveCount(0);

  await enterPayment(page, '5000');
  await pressButton(page, 'Record ₹5,000');
  await expect(getVisibleText(page, 'Paid')).toHaveCount(2);
});

test('a payment of 1 on a paid due is refused and kept as a draft', async ({ page }) => {
  const { account, rentDue } = await openBookingWithRentDue(page);
  await enterPayment(page, '1');
  await page.context().setOffline(true);
  await pressButton(page, 'Record ₹1');
  await payThroughApi(account, rentDue, '9000.00');

  await page.context().setOffline(false);
  await pressButton(page, 'Review');

  await expect(getVisibleText(page, 'This is more than the balance of ₹0')).toBeVisible();
  expect(await listItems(account, `/payments?dueId=${rentDue?.id}`)).toHaveLength(1);
});

test('a voided payment makes its due payable again', async ({ page }) => {
  const { account, propertyId, booking } = await createPaidStay();
  await openAppAs(page, account, { propertyId, path: `/bookings/${booking.id}` });

  await pressButton(page, /received in cash/);
  await pressButton(page, 'Void payment');
  await fillField(page, 'Reason', 'Entered twice');
  await page.getByRole('dialog').getByRole('button', { name: 'Void payment' }).click();
  await expect(getVisibleText(page, 'Voided')).toBeVisible();

  await pressButton(page, 'Back');
  await expect(getVisibleText(page, 'Open')).toBeVisible();
});

test('rent is paid before its due day', async ({ page }) => {
  const { account, propertyId, booking } = await createPaidStay();
  await openAppAs(page, account, { propertyId, path: `/bookings/${booking.id}` });

  await pressButton(page, 'Record payment');
  await pressButton(page, /^Add \w+ rent$/);
  await pressButton(page, 'Record ₹9,000');

  await expect(getVisibleText(page, '₹9,000 received by UPI')).toBeVisible();
});

test('the overdue amount on the Dashboard is the sum of the list that it opens', async ({
  page,
}) => {
  const parseRupees = (text: string) => Number(/₹([\d,.]+)/.exec(text)?.[1]?.replaceAll(',', ''));
  // The list is virtualized, so every row must fit on the screen.
  await page.setViewportSize({ width: 390, height: 4000 });
  await openAppAs(page, getDemoAccount('owner'), { propertyId: await getDemoPropertyId() });
  const tile = getButton(page, /^Overdue dues: /);
  const tileAmount = parseRupees(await tile.innerText());

  await tile.click();

  const rows = getButton(page, /days? late/);
  await rows.first().waitFor();
  const rowAmounts = (await rows.allInnerTexts()).map(parseRupees);
  expect(rowAmounts.reduce((total, amount) => total + amount)).toBeCloseTo(tileAmount);
  expect(parseRupees(await page.getByLabel(/^Total overdue: /).innerText())).toBe(tileAmount);
});
