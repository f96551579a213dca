/** The most frequent jobs, counted in taps from the Dashboard. Typing is not counted. */

import {
  createBooking,
  createOwnerWithRoom,
  expect,
  fillField,
  getButton,
  getIndiaDate,
  listItems,
  openAppAs,
  pressButton,
  test,
} from '../support';
import { createStaffWithTask } from '../support/members';
import { createTenantWithRentDue } from '../support/rentCollection';
import { createOwnerWithVisitRequest } from '../support/visits';

test('seeing the vacant beds takes one tap', async ({ page }) => {
  const { account, propertyId, bed } = await createOwnerWithRoom();
  await createBooking(account, bed.id);
  await openAppAs(page, account, { propertyId });

  await pressButton(page, /1 vacant bed/);

  await expect(getButton(page, 'Room 101 B, Vacant')).toBeInViewport();
});

test('accepting a visit takes two taps', async ({ page }) => {
  const { account, propertyId } = await createOwnerWithVisitRequest();
  await openAppAs(page, account, { propertyId });

  await pressButton(page, /^Visits today/);
  await pressButton(page, 'Accept');

  await expect.poll(() => listItems(account, '/visits')).toMatchObject([{ status: 'accepted' }]);
});

test('starting and finishing a task takes three taps', async ({ page }) => {
  const { account, propertyId } = await createStaffWithTask();
  await openAppAs(page, account, { propertyId });

  await pressButton(page, 'Start');
  await pressButton(page, 'Mark done');
  await pressButton(page, 'Done');

  await expect.poll(() => listItems(account, '/tasks')).toMatchObject([{ status: 'done' }]);
});

test("recording a tenant's full rent takes three taps", async ({ page }) => {
  const { account, propertyId } = await createTenantWithRentDue();
  await openAppAs(page, account, { propertyId });

  await pressButton(page, 'Payment');
  await pressButton(page, /^Aarav Sharma/);
  await pressButton(page, 'Record ₹9,000');

  await expect
    .poll(() => listItems(account, '/dues'))
    .toMatchObject([{ status: 'paid' }, { status: 'paid' }]);
});

test('booking a vacant bed for today takes four taps', async ({ page }) => {
  const { account, propertyId, bed } = await createOwnerWithRoom();
  await openAppAs(page, account, { propertyId });

  await pressButton(page, /2 vacant beds/);
  await pressButton(page, 'Room 101 A, Vacant');
  await pressButton(page, 'Book this bed');
  await fillField(page, 'Tenant name', 'Siddharth Menon');
  await fillField(page, 'Phone', '9000000002');
  await pressButton(page, 'Save booking');

  await expect
    .poll(() => listItems(account, '/bookings'))
    .toMatchObject([{ bedId: bed.id, checkInDate: getIndiaDate() }]);
});
