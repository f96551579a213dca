import type { Page } from '@playwright/test';

import { createOwnerWithProperty, getDemoPropertyId, pressButton } from '../support';
import { defineScenes } from './support/scenes';

const path = '/notifications';

async function showPushBanner({ page }: { page: Page }) {
  const message = { id: '', recordId: '', kind: 'visit_requested' };
  await page.addInitScript(
    (script) => Object.assign(globalThis, { ROOSTDESK_PUSH_SCRIPT: script }),
    [{ ...message, propertyId: await getDemoPropertyId() }],
  );
  await page.reload();
}

/** An entry without its fields makes the inbox throw while it renders. */
async function crashInbox({ page }: { page: Page }) {
  await page.addInitScript(() => Object.assign(console, { error: console.info }));
  await page.route(/:\d+\/notifications$/, (route) =>
    route.request().isNavigationRequest()
      ? route.continue()
      : route.fulfill({
          headers: { 'Access-Control-Allow-Origin': '*' },
          json: { items: [{ id: '', kind: 'visit_requested' }], nextCursor: null },
        }),
  );
  await page.reload();
}

defineScenes([
  { name: 'notifications', role: 'owner', path },
  { name: 'notifications-staff', role: 'staff', path },
  { name: 'notifications-empty', arrange: createOwnerWithProperty, path },
  { name: 'notifications-loading', role: 'owner', path, loading: path },
  { name: 'notifications-failed', role: 'owner', path, failing: path },
  { name: 'notifications-offline', role: 'manager', path, offline: true },
  { name: 'notifications-bell', role: 'owner', path: '/more' },
  { name: 'notifications-banner', role: 'owner', steps: showPushBanner },
  {
    name: 'screen-crashed',
    role: 'owner',
    path,
    steps: async ({ page, t }) => {
      await crashInbox({ page });
      await page.getByText(t('crash.title')).waitFor();
    },
  },
  { name: 'settings', role: 'owner', path: '/more/settings' },
  { name: 'settings-staff', role: 'staff', path: '/more/settings', offline: true },
  { name: 'settings-failed', role: 'staff', path: '/more/settings', failing: '/me' },
  {
    name: 'settings-cache-reset',
    role: 'owner',
    path: '/more/settings',
    steps: ({ page, t }) => pressButton(page, new RegExp(`^${t('settings.resetCache')}`)),
  },
]);
