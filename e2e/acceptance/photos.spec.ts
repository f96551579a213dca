import type { Page } from '@playwright/test';

import {
  createOwnerWithProperty,
  expect,
  fillField,
  getVisibleText,
  openAppAs,
  pressButton,
  test,
} from '../support';
import { addPhoto, PHOTO_CONTENT } from '../support/photos';

test('a saved photo opens full screen', async ({ page }) => {
  const { account, propertyId } = await createOwnerWithProperty();
  await openAppAs(page, account, { propertyId, path: '/operations/assets' });

  await pressButton(page, 'Add asset');
  await fillField(page, 'Name', 'Water pump');
  await addPhoto(page);
  await pressButton(page, 'Save asset');
  await pressButton(page, /Water pump.*Good/);
  await pressButton(page, 'View photo');

  await expect(page.getByRole('dialog').locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
});

const REFUSED_FILES = [
  { name: 'a text file', content: Buffer.from('Rent list'), reason: /is not a photo/ },
  { name: 'a truncated image', content: PHOTO_CONTENT.subarray(0, 2000), reason: /incomplete/ },
  {
    name: 'an oversized image',
    content: Buffer.concat([PHOTO_CONTENT], 11 * 1024 * 1024),
    reason: /too large.*10 MB/,
  },
];

for (const { name, content, reason } of REFUSED_FILES) {
  test(`${name} is refused, and its draft reopens with the input`, async ({ page }) => {
    const { account, propertyId } = await createOwnerWithProperty();
    await openAppAs(page, account, { propertyId, path: '/operations/tickets' });
    await pressButton(page, 'Raise ticket');
    await fillField(page, 'Title', 'Tap leaking');
    await addPhoto(page, content);
    await pressButton(page, 'Raise ticket');

    await pressButton(page, 'Review');
    await pressButton(page, 'Edit and resend');
    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Tap leaking');
    await expect(getVisibleText(page, reason)).toBeVisible();

    await pressButton(page, 'Remove photo');
    await addPhoto(page);
    await pressButton(page, 'Resend');
    await expect(getVisibleText(page, 'Everything is saved')).toBeVisible();
  });
}

test.describe('a full-screen photo', () => {
  const VIEWPORT_WIDTH = 390;

  async function getPhotoWidth(page: Page) {
    return (await page.getByRole('dialog').locator('img').last().boundingBox())?.width;
  }

  test.beforeEach(async ({ page }) => {
    const { account, propertyId } = await createOwnerWithProperty();
    await openAppAs(page, account, { propertyId, path: '/tickets/new' });
    await addPhoto(page);
    await pressButton(page, 'View photo');
    await expect.poll(() => getPhotoWidth(page)).toBe(VIEWPORT_WIDTH);
  });

  test('grows with a pinch', async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    const getTouchPoints = (distance: number) =>
      [-1, 1].map((side, id) => ({ id, x: (VIEWPORT_WIDTH + side * distance) / 2, y: 400 }));

    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: getTouchPoints(60),
    });
    for (let distance = 80; distance <= 360; distance += 20) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: getTouchPoints(distance),
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect.poll(() => getPhotoWidth(page)).toBeGreaterThan(2 * VIEWPORT_WIDTH);
  });
});
