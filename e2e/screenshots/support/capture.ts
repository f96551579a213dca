import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from '../../../dev/scripts/environment';
import type { Language } from '../../support';
import { COLOR_SCHEMES, VIEWPORT_BY_WIDTH, WIDTHS } from './variants';

const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
const FRAME_LIMITS = { stableFrameCount: 6, maxFrameCount: 60 };

/** Waits until the screen has content, and shows skeletons only if `isLoading`. */
export async function waitForScreen(page: Page, isLoading = false): Promise<void> {
  const skeletons = page.getByTestId('skeleton').filter({ visible: true });
  if (isLoading) {
    await expect(skeletons).not.toHaveCount(0);
  } else {
    await expect(page.locator('#root')).toContainText(/\S/);
    await expect(skeletons).toHaveCount(0);
  }
}

/** Waits until the DOM stops changing. maxFrameCount bounds the wait for an endless animation. */
async function waitForStableDom(page: Page): Promise<void> {
  await page.evaluate(async ({ stableFrameCount, maxFrameCount }) => {
    await document.fonts.ready;
    let frameIndex = 0;
    let lastChangeIndex = 0;
    const observer = new MutationObserver(() => {
      lastChangeIndex = frameIndex;
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (frameIndex - lastChangeIndex < stableFrameCount && frameIndex < maxFrameCount) {
      await new Promise(requestAnimationFrame);
      frameIndex += 1;
    }
    observer.disconnect();
  }, FRAME_LIMITS);
}

/** Saves the open screen in each colour scheme and width as screenshots/<variant>/<name>.png. */
export async function captureVariants(page: Page, name: string, language: Language): Promise<void> {
  for (const width of WIDTHS) {
    await page.setViewportSize(VIEWPORT_BY_WIDTH[width]);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForStableDom(page);
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, `${colorScheme}-${language}-${width}`, `${name}.png`),
        animations: 'disabled',
      });
    }
  }
}
