import type { BedResponse, NoticeResponse } from '@roostdesk/contracts';

import {
  callApi,
  expect,
  fillField,
  getButton,
  getIndiaDate,
  getVisibleText,
  openAppAs,
  pickDate,
  pressButton,
  selectOption,
  test,
} from '../support';
import { createPaidStay } from '../support/rentCollection';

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
