import type { BedResponse, DueResponse, NoticeResponse } from '@roostdesk/contracts';

import {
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
  pickDate,
  pressButton,
  selectOption,
  test,
} from '../support';

/** An active booking whose advance of 9,000 and rent are paid. */
async function createPaidStay() {
  const owner = await createOwnerWithRoom();
  const booking = await createBooking(owner.account, owner.bed.id);
  await callApi(owner.account, 'POST', `/bookings/${booking.id}/check-in`);
  const dues = await listItems<DueResponse>(owner.account, `/dues?bookingId=${booking.id}`);
  const payments = dues.map((due) => ({
    dueId: due.id,
    amount: due.balance,
    mode: 'cash',
    paidOn: getIndiaDate(),
  }));
  await callApi(owner.account, 'POST', '/payments/batch', { payments });
  return { ...owner, booking };
}

test('a notice with a 10-day gap is short, and approving it sets the booking on notice', async ({
  page,
}) => {
  const { account, propertyId } = await createPaidStay();
  await openAppAs(page, account, { propertyId, path: '/tenants' });
  await pressButton(page, /^Notices & exits/);
  await pressButton(page, 'Record notice');
  await selectOption(page, 'Tenant', /^Aarav Sharma/);

  await pickDate(page, 'Exit date', getIndiaDate(10));
  await expect(getVisibleText(page, /^Short notice: 10 days/)).toBeVisible();

  await pressButton(page, 'Save notice');
  await pressButton(page, 'Approve');
  await pressButton(page, /Aarav Sharma/);
  await expect(getVisibleText(page, 'On notice')).toBeVisible();
});

test('an exit with deductions of 1,000 refunds 8,000 and frees the bed', async ({ page }) => {
  const { account, propertyId, booking, bed } = await createPaidStay();
  const notice = await callApi<NoticeResponse>(account, 'POST', '/notices', {
    bookingId: booking.id,
    noticeDate: getIndiaDate(),
    exitDate: getIndiaDate(),
  });
  await callApi(account, 'POST', `/notices/${notice.id}/approve`);
  await openAppAs(page, account, { propertyId, path: `/notices/${notice.id}` });

  await pressButton(page, 'Complete exit');
  await page.getByRole('checkbox', { name: 'Keys returned' }).click();
  await pressButton(page, 'Add');
  await fillField(page, 'Deduction for', 'Cupboard lock');
  await fillField(page, 'Amount', '1000');
  await pressButton(page, 'Add deduction');
  await pressButton(page, 'Complete exit');
  await pressButton(page, 'Confirm exit');

  await expect(getVisibleText(page, 'Exit statement')).toBeVisible();
  await expect(page.getByLabel('Refund to tenant: ₹8,000')).toBeVisible();
  await pressButton(page, /Aarav Sharma/);
  await expect(getButton(page, 'View statement')).toBeVisible();
  await expect(getVisibleText(page, 'Exited')).toBeVisible();
  expect((await callApi<BedResponse>(account, 'GET', `/beds/${bed.id}`)).status).toBe('vacant');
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
