import type { Page } from '@playwright/test';

import { createOwnerWithRoom, pressButton, pressOption, stallApiRequests } from '../support';
import { createOccupiedRoom } from '../support/rentCollection';
import { defineScenes } from './support/scenes';

const path = '/payments';

function openPaymentSheet({ page }: { page: Page }) {
  return pressButton(page, /\d{3} [A-H] · /);
}

async function recordFirstPayment({ page }: { page: Page }) {
  await openPaymentSheet({ page });
  await page.getByRole('dialog').getByRole('button', { name: /₹/ }).last().click();
}

async function recordRejectedPayment(page: Page) {
  await page.route('**/payments/batch', (route) =>
    route.fulfill({
      status: 422,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: {
        code: 'payment_exceeds_balance',
        reason: 'This is more than the balance of ₹2,500',
        params: { balance: '₹2,500' },
      },
    }),
  );
  await recordFirstPayment({ page });
}

defineScenes([
  { name: 'payments', role: 'owner', path },
  { name: 'payments-empty', arrange: createOwnerWithRoom, path },
  { name: 'payments-loading', role: 'owner', path, loading: /balances|summary/ },
  { name: 'payments-sheet', role: 'owner', path, steps: openPaymentSheet },
  {
    name: 'payments-split',
    arrange: async () => ({ ...(await createOccupiedRoom()), path }),
    steps: async ({ page, t }) => {
      await openPaymentSheet({ page });
      await pressOption(page, t('payments.allDues'));
    },
  },
  { name: 'payments-failed', role: 'owner', path, failing: /balances|summary/ },
  { name: 'payments-all-properties', role: 'owner', property: 'all', path },
  {
    name: 'payments-pending',
    role: 'owner',
    path,
    steps: async ({ page }) => {
      await stallApiRequests(page, '/payments/batch');
      await recordFirstPayment({ page });
      await page.context().setOffline(true);
    },
  },
  { name: 'payments-charge', role: 'owner', path: '/charges/new' },
  { name: 'unsent-changes-empty', role: 'owner', path: '/unsent-changes' },
  {
    name: 'unsent-changes-rejected',
    role: 'owner',
    path,
    steps: async ({ page, t }) => {
      await recordRejectedPayment(page);
      await pressButton(page, t('outbox.review'));
    },
  },
  {
    name: 'payment-rejected-draft',
    role: 'owner',
    path,
    steps: async ({ page, t }) => {
      await recordRejectedPayment(page);
      await pressButton(page, t('outbox.review'));
      await pressButton(page, t('outbox.editAndResend'));
    },
  },
]);
