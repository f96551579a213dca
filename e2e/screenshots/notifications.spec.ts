import { createOwnerWithProperty, getDemoPropertyId } from '../support';
import { defineScenes, type StepContext } from './support/scenes';

const path = '/notifications';

async function showPushBanner({ page }: StepContext) {
  const message = { id: '', recordId: '', kind: 'visit_requested' };
  await page.addInitScript(
    (script) => Object.assign(globalThis, { ROOSTDESK_PUSH_SCRIPT: script }),
    [{ ...message, propertyId: await getDemoPropertyId() }],
  );
  await page.reload();
}

/** An entry without its fields makes the inbox throw while it renders. */
async function crashInbox({ page }: StepContext) {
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
  { name: 'notifications-banner', role: 'owner', steps: showPushBanner },
  {
    name: 'screen-crashed',
    role: 'owner',
    path,
    steps: async ({ page, t }) => {
      await crashInbox({ page, t });
      await page.getByText(t('crash.title')).waitFor();
    },
  },
]);
