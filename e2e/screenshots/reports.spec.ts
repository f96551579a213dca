import type { Page } from '@playwright/test';

import { createOwnerWithProperty, pressOption } from '../support';
import { waitForScreen } from './support/capture';
import { defineScenes } from './support/scenes';

const path = '/more/reports';

async function scrollToCard(page: Page, title: string) {
  await waitForScreen(page);
  await page.getByRole('heading', { name: title }).evaluate((heading) => {
    heading.style.scrollMarginTop = '90px';
    heading.scrollIntoView();
  });
}

defineScenes([
  { name: 'reports', role: 'owner', path },
  { name: 'reports-empty', arrange: createOwnerWithProperty, path },
  { name: 'reports-loading', role: 'owner', path, loading: /reports\/overview/ },
  { name: 'reports-failed', role: 'owner', path, failing: /reports\/overview/ },
  {
    name: 'reports-collections',
    role: 'owner',
    property: 'all',
    path,
    steps: async ({ page, t }) => {
      await pressOption(page, t('reports.collections.units.month'));
      await scrollToCard(page, t('reports.collections.title'));
    },
  },
  {
    name: 'reports-occupancy',
    role: 'owner',
    path,
    steps: ({ page, t }) => scrollToCard(page, t('reports.occupancy.title')),
  },
  {
    name: 'reports-month',
    role: 'owner',
    path,
    steps: ({ page, t }) => scrollToCard(page, t('reports.income.title')),
  },
]);
