import { readFile } from 'node:fs/promises';

import {
  createOwnerWithProperty,
  createOwnerWithRoom,
  expect,
  fillField,
  getVisibleText,
  openAppAs,
  pickDate,
  pressButton,
  pressOption,
  test,
} from '../support';
import { chooseRegister, INVALID_REGISTER_ROWS, VALID_REGISTER_ROWS } from '../support/registers';

test('an owner corrects a register, imports it and finds the tenants', async ({ page }) => {
  const { account, propertyId } = await createOwnerWithProperty();
  await openAppAs(page, account, { propertyId });
  await pressButton(page, 'Import my tenant register');
  await chooseRegister(page, 'Choose a file', INVALID_REGISTER_ROWS);
  await pressOption(page, 'Yes, or it is already paid');
  await pressButton(page, 'Check the file');
  await expect(getVisibleText(page, 'Row 5 · Joining date')).toBeVisible();

  await pressButton(page, 'Choose the corrected file');
  await chooseRegister(page, 'Choose a file', VALID_REGISTER_ROWS);
  await pressButton(page, 'Check the file');
  await expect(page.getByLabel('Outstanding: ₹13,500')).toBeVisible();
  await pressButton(page, 'Import 3 tenants');
  await pressButton(page, 'View tenants');

  await expect(getVisibleText(page, 'Imran Khan')).toBeVisible();
});

test('Back on the preview returns to the filled form', async ({ page }) => {
  const { account, propertyId } = await createOwnerWithProperty();
  await openAppAs(page, account, { propertyId });
  await pressButton(page, 'Import my tenant register');
  await chooseRegister(page, 'Choose a file', VALID_REGISTER_ROWS);
  await pressOption(page, 'Yes, or it is already paid');
  await pressButton(page, 'Check the file');
  await getVisibleText(page, 'Nothing is saved yet').waitFor();

  await pressButton(page, 'Back');

  await expect(getVisibleText(page, 'tenants.csv')).toBeVisible();
});

test('an owner adds three floors of rooms at once', async ({ page }) => {
  const { account, propertyId } = await createOwnerWithProperty();
  await openAppAs(page, account, { propertyId });
  await pressButton(page, 'Add rooms');
  await pressOption(page, 'Many rooms');
  await fillField(page, 'To floor', '3');
  await fillField(page, 'Rooms per floor', '2');
  await fillField(page, 'Rent per bed', '9000');
  await pressButton(page, 'Save 6 rooms');

  await expect(getVisibleText(page, '12 vacant beds')).toBeVisible();
});

test('an owner adds a tenant who is already staying, and corrects the advance', async ({
  page,
}) => {
  const { account, propertyId, bed } = await createOwnerWithRoom();
  await openAppAs(page, account, { propertyId, path: `/bookings/new?bedId=${bed.id}` });
  await pressOption(page, 'Already staying');
  await fillField(page, 'Tenant name', 'Rohan Iyer');
  await fillField(page, 'Phone', '9000000001');
  await pickDate(page, 'Check-in date', '2024-06-11');
  await fillField(page, 'Advance held', '18000');
  await fillField(page, 'Outstanding', '4500');
  await pressOption(page, 'Yes, or it is already paid');
  await pressButton(page, 'Add tenant');
  await expect(getVisibleText(page, 'Earlier dues')).toBeVisible();

  await pressButton(page, 'More actions');
  await pressButton(page, /^Correct opening balances/);
  await fillField(page, 'Advance held', '15000');
  await pressButton(page, 'Save changes');

  await expect(page.getByLabel('Advance held: ₹15,000')).toBeVisible();
});

test('an owner exports the payments as a workbook', async ({ page }) => {
  const { account, propertyId } = await createOwnerWithProperty();
  await openAppAs(page, account, { propertyId, path: '/more/reports' });
  await pressButton(page, 'Export to Excel');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share the file');

  const content = await readFile(await (await download).path(), 'latin1');
  expect(content).toContain('xl/workbook.xml');
});
