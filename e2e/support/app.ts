import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Account } from './accounts';
import { PREVIEW_URL } from './environment';
import { readSignInCode } from './inbox';

export type Language = 'en' | 'hi';

interface OpenAppOptions {
  path?: string;
  /** A property's id, or 'all' for "All properties". */
  propertyId?: string;
  language?: Language;
}

/** Opens the app with `account` signed in, or signed out when it is null. */
export async function openAppAs(
  page: Page,
  account: Account | null,
  { path = '/', propertyId, language }: OpenAppOptions = {},
): Promise<void> {
  const selectedPropertyIds = account && propertyId ? { [account.user.id]: propertyId } : {};
  const stateByKey = {
    'secure:session': { session: account },
    'kv:preferences': { language: language ?? null, selectedPropertyIds },
  };

  await page.addInitScript(
    (seed) => {
      // Init scripts run on every navigation. The marker keeps a reload from seeding again.
      if (location.origin !== seed.origin || localStorage.getItem(seed.markerKey)) {
        return;
      }
      localStorage.setItem(seed.markerKey, 'true');
      for (const [key, state] of Object.entries(seed.stateByKey)) {
        localStorage.setItem(key, JSON.stringify({ state, version: 1 }));
      }
    },
    { origin: PREVIEW_URL, markerKey: `e2e:seeded:${randomUUID()}`, stateByKey },
  );
  await page.goto(path);
}

/**
 * Signs in through the Sign-in screen, opening the app first if the page is blank.
 * `name` answers the name step of a first sign-in.
 */
export async function signInThroughApp(page: Page, email: string, name?: string): Promise<void> {
  if (page.url() === 'about:blank') {
    await page.goto('/');
  }
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();

  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  // The field appears once the server has answered, and it answers after sending the mail.
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(email));
  await codeField.waitFor({ state: 'hidden' });

  if (name) {
    await page.getByRole('textbox', { name: 'Your name' }).fill(name);
    await page.getByRole('button', { name: 'Continue' }).click();
  }
}
