import { callApi, pressButton } from '../support';
import { createStaffWithTask } from '../support/members';
import { disconnectApp, reconnectApp } from '../support/offline';
import { defineScenes } from './support/scenes';

let setup: Awaited<ReturnType<typeof createStaffWithTask>>;

defineScenes([
  {
    name: 'unsent-changes-blocked',
    arrange: async () => (setup = await createStaffWithTask()),
    steps: async ({ page, t }) => {
      await disconnectApp(page);
      await pressButton(page, new RegExp(`^${t('tasks.start')}`));
      await pressButton(page, new RegExp(`^${t('tasks.markDone')}`));
      await pressButton(page, t('common.done'));
      await callApi(setup.owner, 'POST', `/tasks/${setup.task.id}/skip`, { reason: 'Room locked' });
      await reconnectApp(page);
      await pressButton(page, t('outbox.review'));
    },
  },
  {
    name: 'unsent-changes-pending',
    role: 'staff',
    offline: true,
    steps: async ({ page, t }) => {
      await pressButton(page, t('tasks.markDone'));
      await pressButton(page, t('common.done'));
      await pressButton(page, t('tasks.start'));
      await pressButton(page, t('common.view'));
    },
  },
]);
