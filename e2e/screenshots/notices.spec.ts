import { createOwnerWithRoom, fillField, getIndiaDate, pickDate, pressButton } from '../support';
import { openDemoRecord } from './support/demoRecords';
import { defineScenes, type Scene } from './support/scenes';

const path = '/tenants/notices';
const arrangeExit = openDemoRecord('/notices', 'status=approved', '/exit');

const fillExitForm: NonNullable<Scene['steps']> = async ({ page, t }) => {
  await page.getByRole('checkbox', { name: t('exits.checklistItems.keysReturned') }).click();
  await page.getByRole('checkbox', { name: t('exits.checklistItems.roomInspected') }).click();
  await pressButton(page, t('common.add'));
  await fillField(page, t('exits.deductionDescription'), 'Cupboard lock');
  await fillField(page, t('common.amount'), '1000');
  await pressButton(page, t('exits.addDeduction'));
  await page.getByLabel(`${t('exits.deductions')}: −₹1,000`).waitFor();
};

defineScenes([
  { name: 'notices', role: 'owner', path },
  { name: 'notices-empty', arrange: createOwnerWithRoom, path },
  { name: 'notices-loading', role: 'owner', path, loading: '/notices' },
  { name: 'notices-failed', role: 'owner', path, failing: '/notices' },
  { name: 'notices-offline', role: 'owner', property: 'all', path, offline: true },
  {
    name: 'notice-form',
    role: 'owner',
    path: '/notices/new',
    steps: ({ page, t }) => pickDate(page, t('notices.exitDate'), getIndiaDate(10)),
  },
  { name: 'notice-detail', arrange: openDemoRecord('/notices', 'status=submitted') },
  { name: 'notice-approved', arrange: openDemoRecord('/notices', 'status=approved') },
  {
    name: 'notice-rejection',
    arrange: openDemoRecord('/notices', 'status=submitted'),
    steps: ({ page, t }) => pressButton(page, t('notices.reject')),
  },
  { name: 'notice-edit', arrange: openDemoRecord('/notices', 'status=approved', '/edit') },
  { name: 'exit-form', arrange: arrangeExit, steps: fillExitForm },
  {
    name: 'exit-confirmation',
    arrange: arrangeExit,
    steps: async ({ page, t }) => {
      await fillExitForm({ page, t });
      await pressButton(page, t('exits.complete'));
    },
  },
  { name: 'exit-statement', arrange: openDemoRecord('/notices', 'status=exited') },
]);
