import type { Page } from '@playwright/test';
import type { DueResponse } from '@roostdesk/contracts';
import decodeQr from 'jsqr';
import { PNG } from 'pngjs';

import {
  callApi,
  expect,
  fillField,
  getVisibleText,
  listItems,
  openAppAs,
  pressButton,
  selectOption,
  test,
} from '../support';
import {
  createOccupiedRoom,
  createTenantWithRentDue,
  readSharedHtml,
} from '../support/rentCollection';

async function openSharedDocument(page: Page): Promise<Page> {
  const html = await readSharedHtml(page, 'Share PDF');
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html);
  return documentPage;
}

test('the rendered QR decodes to the payee and the typed amount', async ({ page }) => {
  const { account, ...options } = await createTenantWithRentDue();
  await page.emulateMedia({ colorScheme: 'dark' });
  await openAppAs(page, account, options);
  await pressButton(page, 'Record payment');
  await fillField(page, 'Amount', '4,000.5');
  await pressButton(page, 'Show UPI QR');

  async function scanScreen() {
    const { data, width, height } = PNG.sync.read(await page.screenshot());
    return decodeQr(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' })
      ?.data;
  }

  await expect
    .poll(scanScreen)
    .toBe(
      'upi://pay?pa=maple.house@example&pn=Maple%20House&am=4000.50&cu=INR&tn=Room%20101%20A%20Aarav%20Sharma',
    );
});

test('₹1,000 of electricity is charged as 333.34, 333.33 and 333.33', async ({ page }) => {
  const { account, ...options } = await createOccupiedRoom();
  await openAppAs(page, account, options);

  await fillField(page, 'Previous reading', '1000');
  await fillField(page, 'New reading', '1125');
  await fillField(page, 'Rate per unit', '8');
  await pressButton(page, 'Charge ₹1,000');

  await expect(getVisibleText(page, '₹1,000 charged to Room 101')).toBeVisible();
  const dues = await listItems<DueResponse>(account, '/dues');
  const amounts = dues.filter(({ kind }) => kind === 'other').map(({ amount }) => amount);
  expect(amounts.sort()).toEqual(['333.33', '333.33', '333.34']);
});

for (const tenantName of ['=1+1', '<b>A & B</b>']) {
  test(`the reminder holds the name ${tenantName} as text`, async ({ page }) => {
    const { account, ...options } = await createTenantWithRentDue(tenantName);
    await openAppAs(page, account, options);
    page.on('dialog', (dialog) => dialog.dismiss());
    await pressButton(page, 'Remind');

    const [dialog] = await Promise.all([
      page.waitForEvent('dialog'),
      pressButton(page, 'Open WhatsApp'),
    ]);

    expect(dialog.message()).toContain(`Hello ${tenantName},`);
  });

  test(`the receipt shows the name ${tenantName} as text`, async ({ page }) => {
    const { account, propertyId, payment } = await createTenantWithRentDue(tenantName);
    await openAppAs(page, account, { propertyId, path: `/payments/${payment.id}` });

    const receiptPage = await openSharedDocument(page);

    await expect(getVisibleText(receiptPage, tenantName)).toBeVisible();
  });
}

test('the receipt of a voided payment is marked void', async ({ page }) => {
  const { account, propertyId, payment } = await createTenantWithRentDue();
  await callApi(account, 'POST', `/payments/${payment.id}/void`, { reason: 'Entered twice' });
  await openAppAs(page, account, { propertyId, path: `/payments/${payment.id}` });

  const receiptPage = await openSharedDocument(page);

  await expect(getVisibleText(receiptPage, /^VOID\..*Entered twice$/)).toBeVisible();
});

test('a new expense is a loss in Reports, because an advance is not income', async ({ page }) => {
  const { account, propertyId } = await createTenantWithRentDue();
  await openAppAs(page, account, { propertyId, path: '/more' });
  await pressButton(page, /^Expenses/);
  await pressButton(page, 'Add expense');
  await fillField(page, 'Amount', '1,250.50');
  await selectOption(page, 'Category', 'Food');
  await pressButton(page, 'Save expense');
  await expect(page.getByLabel('Total spent: ₹1,250.50')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, /^Reports/);

  await expect(page.getByLabel('Loss: ₹1,250.50')).toBeVisible();
});
