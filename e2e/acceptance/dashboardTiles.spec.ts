import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  getDemoAccount,
  getDemoPropertyId,
  getVisibleText,
  openAppAs,
  test,
} from '../support';

/** `listText` is the pattern of the count that the opened list derives from its own rows. */
const COUNT_TILES = [
  { name: 'visits', label: /^Visits? today: /, listText: '{count} visits? today' },
  { name: 'housekeeping', label: /^Housekeeping: /, listText: '{count} to go' },
  { name: 'maintenance', label: /^Maintenance: /, listText: '{count} to go' },
  { name: 'tickets', label: /^Open tickets?: /, listText: 'Open {count}' },
  { name: 'notices', label: /^Pending notices?: /, listText: 'To approve {count}' },
];

/** Presses the demo owner's tile, and returns the value that it showed. */
async function openTile(page: Page, label: RegExp, scope: string) {
  const propertyId = scope === 'one property' ? await getDemoPropertyId() : 'all';
  await openAppAs(page, getDemoAccount('owner'), { propertyId });
  const tile = getButton(page, label);
  const tileLabel = (await tile.getAttribute('aria-label')) ?? '';
  await tile.click();
  return tileLabel.replace(label, '');
}

function parsePaise(text: string): number {
  return Math.round(Number(text.replace(/[₹,]/g, '')) * 100);
}

for (const scope of ['one property', 'all properties']) {
  for (const { name, label, listText } of COUNT_TILES) {
    test(`the ${name} tile counts the list that it opens, for ${scope}`, async ({ page }) => {
      const expectedCount = await openTile(page, label, scope);

      const expectedText = new RegExp(`^${listText.replace('{count}', expectedCount)}$`);
      await expect(getVisibleText(page, expectedText)).toBeVisible();
    });
  }

  test(`the overdue tile is the sum of the rows that it opens, for ${scope}`, async ({ page }) => {
    // The list is virtualized, so only a viewport that fits every row renders them all.
    await page.setViewportSize({ width: 390, height: 6000 });
    const expectedAmount = await openTile(page, /^Overdue dues: /, scope);

    const amounts = getButton(page, /days? late/).getByText(/^₹/);
    await expect
      .poll(async () =>
        (await amounts.allTextContents()).reduce((total, text) => total + parsePaise(text), 0),
      )
      .toBe(parsePaise(expectedAmount));
  });
}
