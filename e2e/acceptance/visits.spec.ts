import {
  createOwnerWithRoom,
  expect,
  fillField,
  getButton,
  getIndiaDate,
  getVisibleText,
  listItems,
  openAppAs,
  pickDate,
  pressButton,
  pressOption,
  selectOption,
  test,
} from '../support';
import { createOwnerWithVisitRequest } from '../support/visits';

test('an accepted visit is rescheduled to tomorrow, but not to yesterday', async ({ page }) => {
  const { account, propertyId } = await createOwnerWithVisitRequest();
  await openAppAs(page, account, { propertyId, path: '/tenants/visits' });
  await pressButton(page, 'Accept');
  await pressOption(page, 'Accepted 1');

  await pressButton(page, 'Reschedule');
  await pickDate(page, 'Date and time', `${getIndiaDate(1)}T11:00`);
  await pressButton(page, 'Save new time');
  await expect(getButton(page, 'Tomorrow, 11:00 am')).toBeVisible();

  await pressButton(page, 'Reschedule');
  await pickDate(page, 'Date and time', `${getIndiaDate(-1)}T11:00`);
  await pressButton(page, 'Save new time');
  await expect(getVisibleText(page, 'Choose a time in the future')).toBeVisible();
});

test('a converted walk-in becomes a booking', async ({ page }) => {
  const { account, propertyId } = await createOwnerWithRoom();
  await openAppAs(page, account, { propertyId });
  await pressButton(page, 'Walk-in');
  await fillField(page, 'Visitor name', 'Ritesh Saxena');
  await fillField(page, 'Phone', '090000 00009');
  await pressButton(page, 'Save visit');

  await pressButton(page, 'Close visit');
  await pressButton(page, /^Converted/);
  await page.getByRole('dialog').getByRole('button', { name: 'Book a bed' }).click();
  await selectOption(page, 'Bed', 'Room 101 A');
  await pressButton(page, 'Save booking');

  await expect
    .poll(() => listItems(account, '/bookings'))
    .toMatchObject([{ tenantName: 'Ritesh Saxena', tenantPhone: '9000000009' }]);
});
