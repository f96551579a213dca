import { createOwnerWithProperty, pressButton } from '../support';
import { defineScenes } from './support/scenes';

const path = '/more/expenses';

defineScenes([
  { name: 'expenses', role: 'owner', path },
  { name: 'expenses-empty', arrange: createOwnerWithProperty, path },
  { name: 'expenses-loading', role: 'owner', path, loading: /expenses/ },
  { name: 'expenses-failed', role: 'owner', path, failing: /expenses/ },
  { name: 'expenses-offline', role: 'owner', property: 'all', path, offline: true },
  { name: 'expense-new', role: 'owner', path: '/expenses/new' },
  { name: 'expense-edit', role: 'owner', path, steps: ({ page }) => pressButton(page, /₹/) },
]);
