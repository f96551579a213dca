import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from '../../dev/scripts/environment';
import { getButton, pressButton } from './userActions';

export const PHOTO_CONTENT = readFileSync(
  path.join(REPOSITORY_DIRECTORY, 'apps/mobile/assets/icon.png'),
);

/** Fills the open form's photo field, through the button named `buttonName`. */
export async function addPhoto(
  page: Page,
  buffer: Buffer = PHOTO_CONTENT,
  buttonName = 'Gallery',
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await getButton(page, buttonName).waitFor({ state: 'hidden' });
}
