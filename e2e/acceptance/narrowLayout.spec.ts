import type { Locator, Page } from '@playwright/test';
import type { DueResponse } from '@roostdesk/contracts';

import {
  callApi,
  createBooking,
  createOwnerWithRoom,
  expect,
  getDemoAccount,
  getDemoPropertyId,
  getIndiaDate,
  getVisibleText,
  listItems,
  openAppAs,
  pressButton,
  test,
} from '../support';

test.use({ viewport: { width: 320, height: 640 } });

async function openAsManager(page: Page, path: string): Promise<void> {
  await openAppAs(page, getDemoAccount('manager'), { path, propertyId: await getDemoPropertyId() });
}

/** Returns how many distinct left edges the elements of `locator` have. */
function countColumns(locator: Locator): Promise<number> {
  return locator.evaluateAll(
    (elements) => new Set(elements.map((element) => element.getBoundingClientRect().left)).size,
  );
}

function countTextLines(locator: Locator): Promise<number> {
  return locator.evaluate((element) =>
    Math.round(element.clientHeight / parseFloat(getComputedStyle(element).lineHeight)),
  );
}

test('the occupancy legend has two aligned columns', async ({ page }) => {
  await openAsManager(page, '/');

  const labels = page.getByText(/^\d+ (occupied|reserved|vacant|blocked)$/);
  await expect(labels).toHaveCount(4);
  expect(await countColumns(labels)).toBe(2);
});

test("the Dashboard's paid amount takes one line", async ({ page }) => {
  const { account, propertyId, bed } = await createOwnerWithRoom();
  const booking = await createBooking(account, bed.id, { rent: '10000000.00' });
  const dues = await listItems<DueResponse>(account, `/dues?bookingId=${booking.id}`);
  await callApi(account, 'POST', '/payments', {
    dueId: dues.find(({ kind }) => kind === 'rent')?.id,
    amount: '9999999.50',
    mode: 'bank',
    paidOn: getIndiaDate(),
  });

  await openAppAs(page, account, { propertyId, language: 'hi' });

  expect(await countTextLines(getVisibleText(page, '₹99,99,999.50'))).toBe(1);
});

test('the month totals are stacked', async ({ page }) => {
  await openAsManager(page, '/payments');

  const totals = page.getByLabel(/^(Billed|Paid|Outstanding): ₹/);
  await expect(totals).toHaveCount(3);
  expect(await countColumns(totals)).toBe(1);
});

test("the payment sheet's title and tenant take one line each", async ({ page }) => {
  await openAsManager(page, '/payments');
  await pressButton(page, /\d{3} [A-H] · /);

  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('textbox', { name: 'Amount' })).toBeVisible();
  expect(await countTextLines(sheet.getByRole('heading', { name: 'Record payment' }))).toBe(1);
  expect(await countTextLines(sheet.getByText(/ · Room \d{3} [A-H]$/))).toBe(1);
});
