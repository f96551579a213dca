import { createOwnerWithProperty, pressButton } from '../support';
import { defineScenes, type StepContext } from './support/scenes';

const path = '/operations/assets';

function openLift({ page }: StepContext) {
  return pressButton(page, /Lift 1/);
}

defineScenes([
  { name: 'assets', role: 'manager', path },
  { name: 'assets-empty', arrange: createOwnerWithProperty, path },
  { name: 'assets-loading', role: 'manager', path, loading: '/assets' },
  { name: 'assets-failed', role: 'manager', path, failing: '/assets' },
  { name: 'assets-all-offline', role: 'owner', property: 'all', path, offline: true },
  { name: 'asset-new', role: 'manager', path: '/assets/new' },
  { name: 'asset-detail', role: 'manager', path, steps: openLift },
  {
    name: 'asset-edit',
    role: 'manager',
    path,
    steps: async ({ page, t }) => {
      await openLift({ page, t });
      await pressButton(page, t('common.moreActions'));
      await pressButton(page, t('assets.edit'));
    },
  },
]);
