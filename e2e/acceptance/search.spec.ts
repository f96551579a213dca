import {
  createBooking,
  createOwnerWithRoom,
  expect,
  fillField,
  getDemoAccount,
  getDemoPropertyId,
  getVisibleText,
  listItems,
  openAppAs,
  pressButton,
  test,
} from '../support';

const INPUT_LABEL = 'Search by name, phone or room';

test('a search result opens its asset', async ({ page }) => {
  await openAppAs(page, getDemoAccount('manager'), { propertyId: await getDemoPropertyId() });

  await pressButton(page, 'Search');
  await fillField(page, INPUT_LABEL, 'diesel');
  await pressButton(page, /^Diesel generator/);

  await expect(page).toHaveURL(/\/assets\/[\w-]+$/);
});

test('offline, a tenant found by phone number can be given a payment', async ({ page }) => {
  const { account, propertyId, bed } = await createOwnerWithRoom();
  await createBooking(account, bed.id);
  await openAppAs(page, account, { propertyId, path: '/tenants' });
  await expect(getVisibleText(page, 'Aarav Sharma')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);

  await pressButton(page, 'Search');
  await fillField(page, INPUT_LABEL, '+91 90000-00001');
  await pressButton(page, /Aarav Sharma.*90000\s00001/);
  await pressButton(page, 'Record payment');
  await pressButton(page, 'Record ₹9,000');
  await page.context().setOffline(false);

  await expect.poll(() => listItems(account, '/payments')).toHaveLength(1);
});
