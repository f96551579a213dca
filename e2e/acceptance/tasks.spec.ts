import type { Page } from '@playwright/test';
import type { TaskResponse } from '@roostdesk/contracts';

import {
  callApi,
  createOwnerWithProperty,
  createOwnerWithRoom,
  createRoom,
  expect,
  getButton,
  getIndiaDate,
  getVisibleText,
  listItems,
  openAppAs,
  pressButton,
  pressOption,
  test,
} from '../support';
import { addMember } from '../support/members';
import { addPhoto } from '../support/photos';

/** Opens the Dashboard of a staff member who has daily cleaning of room 101. */
async function openStaffDashboard(page: Page) {
  const { account: owner, propertyId, room } = await createOwnerWithRoom();
  const staff = await addMember(owner, propertyId, 'staff');
  await callApi(owner, 'POST', '/tasks', {
    propertyId,
    module: 'housekeeping',
    type: 'Cleaning',
    roomId: room.id,
    assigneeId: staff.user.id,
    dueDate: getIndiaDate(),
    recurrence: 'daily',
  });
  await openAppAs(page, staff, { propertyId });
  return owner;
}

test('finishing a daily task with a photo creates the task of tomorrow', async ({ page }) => {
  const owner = await openStaffDashboard(page);

  await pressButton(page, 'Start');
  await expect(getVisibleText(page, 'Started')).toBeVisible();
  await pressButton(page, 'Mark done');
  await addPhoto(page);
  await expect(getButton(page, 'View photo')).toBeVisible();
  await pressButton(page, 'Done');

  await expect(getVisibleText(page, 'All done for today')).toBeVisible();
  await expect
    .poll(() => listItems<TaskResponse>(owner, '/tasks'))
    .toMatchObject([
      { dueDate: getIndiaDate(1), status: 'scheduled' },
      { dueDate: getIndiaDate(), status: 'done', photoUrl: expect.any(String) },
    ]);
});

test('schedules daily cleaning for 50 rooms with one form', async ({ page }) => {
  const { account, propertyId } = await createOwnerWithProperty();
  for (let number = 101; number <= 150; number++) {
    await createRoom(account, propertyId, { number: String(number), sharing: 1 });
  }
  await openAppAs(page, account, { propertyId, path: '/operations/housekeeping' });

  await pressButton(page, 'Schedule');
  await pressOption(page, 'Cleaning');
  await pressButton(page, 'Rooms: Choose rooms');
  await page.getByRole('checkbox', { name: 'All rooms' }).click();
  await pressButton(page, 'Done');
  await pressOption(page, 'Daily');
  await pressButton(page, 'Schedule 50 tasks');

  await expect(getVisibleText(page, '0 of 50 done')).toBeVisible();
  const tasks = await listItems<TaskResponse>(account, '/tasks');
  expect(new Set(tasks.map(({ seriesId }) => seriesId)).size).toBe(50);
});
