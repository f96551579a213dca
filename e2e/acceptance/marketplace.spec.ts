import {
  createOwnerWithRoom,
  expect,
  getIndiaDate,
  getMarketplaceBed,
  getVisibleText,
  openAppAs,
  pressButton,
  pressOption,
  sendOnlineBooking,
  setMarketplaceMode,
  test,
} from '../support';
import { createOwnerWithFailedSyncs } from '../support/failedSyncs';

const ROOMS_PATH = '/operations/rooms';
const BANNER_TEXT = '2 beds did not reach the marketplace';
/** The first retry is due after a minute, and the worker looks for it every 10 seconds. */
const FIRST_RETRY_TIMEOUT_MS = 120_000;

test('Retry sends the failed beds at once', async ({ page }) => {
  const { account, propertyId, bed } = await createOwnerWithFailedSyncs();
  await openAppAs(page, account, { propertyId, path: ROOMS_PATH });
  await expect(getVisibleText(page, BANNER_TEXT)).toBeVisible();
  await setMarketplaceMode(propertyId, 'working');

  await pressButton(page, 'Retry');

  await expect(getVisibleText(page, BANNER_TEXT)).toBeHidden();
  await expect.poll(() => getMarketplaceBed(bed.id)).toMatchObject({ status: 'blocked' });
});

test('failed beds are synced with no user action once the marketplace recovers', async ({
  page,
}) => {
  test.setTimeout(2 * FIRST_RETRY_TIMEOUT_MS);
  const { account, propertyId, bed } = await createOwnerWithFailedSyncs();
  await openAppAs(page, account, { propertyId, path: ROOMS_PATH });
  await pressButton(page, /^Room 101 A, Blocked/);
  await expect(getVisibleText(page, 'Failed, will retry')).toBeVisible();

  await setMarketplaceMode(propertyId, 'working');

  await expect(getVisibleText(page, 'Synced')).toBeVisible({ timeout: FIRST_RETRY_TIMEOUT_MS });
  await expect(getVisibleText(page, /did not reach the marketplace/)).toBeHidden();
  expect(await getMarketplaceBed(bed.id)).toMatchObject({ status: 'blocked' });
});

test('an online booking appears under the Online filter', async ({ page }) => {
  const { account, propertyId, bed } = await createOwnerWithRoom();
  await sendOnlineBooking({
    bedId: bed.id,
    tenantName: 'Faisal Ahmed',
    tenantPhone: '9000000008',
    checkInDate: getIndiaDate(3),
    rent: '9000.00',
    advance: '9000.00',
  });
  await openAppAs(page, account, { propertyId, path: '/tenants' });

  await pressOption(page, 'Online');

  await expect(getVisibleText(page, 'Faisal Ahmed')).toBeVisible();
});
