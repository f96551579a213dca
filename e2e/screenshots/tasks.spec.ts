import type { TFunction } from 'i18next';

import {
  createOwnerWithRoom,
  fillField,
  getButton,
  pressButton,
  pressOption,
  stubApiError,
} from '../support';
import { createStaffWithoutWork } from '../support/members';
import { addPhoto, PHOTO_CONTENT } from '../support/photos';
import { defineScenes, type Scene, type StepContext } from './support/scenes';

const path = '/operations/housekeeping';
const calendar = { role: 'manager', path } satisfies Partial<Scene>;
const offlineStaff = { role: 'staff', offline: true } satisfies Partial<Scene>;

async function openTaskMenu({ page, t }: StepContext) {
  await pressButton(page, /103 · /);
  await pressButton(page, t('common.moreActions'));
}

function createMenuScene(name: string, getLabel: (t: TFunction) => string): Scene {
  return {
    ...calendar,
    name,
    steps: async (context) => {
      await openTaskMenu(context);
      await pressButton(context.page, getLabel(context.t));
    },
  };
}

async function completeWithPhoto({ page, t }: StepContext) {
  await pressButton(page, t('tasks.markDone'));
  await addPhoto(page, PHOTO_CONTENT, t('photos.sources.library'));
  await getButton(page, t('photos.view')).waitFor();
  await fillField(page, t('tasks.note'), 'Floor mopped. The window latch is loose.');
  await pressButton(page, t('common.done'));
}

defineScenes([
  { name: 'operations', role: 'manager', path: '/operations' },
  { name: 'operations-empty', arrange: createOwnerWithRoom, path: '/operations' },
  {
    name: 'operations-failed',
    role: 'manager',
    path: '/operations',
    failing: /dashboard|progress/,
  },
  { name: 'tasks-calendar', ...calendar },
  { name: 'tasks-maintenance', role: 'manager', path: '/operations/maintenance' },
  { name: 'tasks-all-properties', role: 'owner', property: 'all', path },
  { name: 'tasks-empty', arrange: createOwnerWithRoom, path },
  { name: 'tasks-loading', ...calendar, loading: '/tasks' },
  { name: 'tasks-failed', ...calendar, failing: '/tasks' },
  {
    name: 'tasks-repeats',
    ...calendar,
    steps: ({ page, t }) => pressButton(page, t('tasks.nextWeek')),
  },
  {
    name: 'tasks-list',
    ...calendar,
    steps: ({ page, t }) => pressButton(page, t('tasks.showList')),
  },
  {
    name: 'tasks-history',
    ...calendar,
    steps: async ({ page, t }) => {
      await pressButton(page, t('tasks.showList'));
      await pressOption(page, t('tasks.listTabs.finished'));
    },
  },
  { name: 'tasks-schedule', role: 'manager', path: '/tasks/new' },
  {
    name: 'tasks-schedule-rooms',
    role: 'manager',
    path: '/tasks/new',
    steps: async ({ page, t }) => {
      await pressButton(page, `${t('tasks.rooms')}: ${t('tasks.chooseRooms')}`);
      await page.getByRole('checkbox', { name: t('rooms.floors.second') }).click();
    },
  },
  { name: 'tasks-detail', ...calendar, steps: ({ page }) => pressButton(page, /204 · /) },
  createMenuScene('tasks-edit', (t) => t('tasks.edit')),
  createMenuScene('tasks-reassign', (t) => t('tasks.reassign')),
  createMenuScene('tasks-delete-series', (t) => t('tasks.deleteSeries')),
  { name: 'tasks-staff', role: 'staff', path: '/my-tasks' },
  {
    name: 'tasks-mark-done',
    role: 'staff',
    steps: ({ page, t }) => pressButton(page, t('tasks.markDone')),
  },
  { name: 'tasks-staff-dashboard-offline', ...offlineStaff, steps: completeWithPhoto },
  {
    name: 'tasks-detail-pending',
    ...offlineStaff,
    steps: async (context) => {
      await pressButton(context.page, /102/);
      await completeWithPhoto(context);
    },
  },
  {
    name: 'tasks-rejected-permanently',
    role: 'staff',
    steps: async ({ page, t }) => {
      await stubApiError(page, /\/complete$/, 422, {
        code: 'task_already_done',
        reason: 'This task was already marked done',
      });
      await completeWithPhoto({ page, t });
      await pressButton(page, t('outbox.review'));
    },
  },
  {
    name: 'tasks-rejected-draft',
    role: 'staff',
    steps: async ({ page, t }) => {
      await stubApiError(page, /\/complete$/, 403, { code: 'forbidden', reason: 'forbidden' });
      await completeWithPhoto({ page, t });
      await pressButton(page, t('outbox.review'));
      await pressButton(page, t('outbox.editAndResend'));
    },
  },
  { name: 'tasks-staff-empty', arrange: createStaffWithoutWork, path: '/my-tasks' },
  { name: 'tasks-staff-loading', role: 'staff', path: '/my-tasks', loading: '/tasks' },
  {
    name: 'tasks-skip',
    role: 'staff',
    steps: async ({ page, t }) => {
      await pressButton(page, /102/);
      await pressButton(page, t('tasks.skip'));
    },
  },
]);
