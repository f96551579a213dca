import { pressButton } from '../support';
import { defineScenes } from './support/scenes';

const path = '/more/settings';

defineScenes([
  { name: 'settings', role: 'owner', path },
  { name: 'settings-staff', role: 'staff', path, offline: true },
  { name: 'settings-failed', role: 'staff', path, failing: '/me' },
  {
    name: 'settings-cache-reset',
    role: 'owner',
    path,
    steps: ({ page, t }) => pressButton(page, new RegExp(`^${t('settings.resetCache')}`)),
  },
  {
    name: 'settings-sign-out',
    role: 'owner',
    path,
    steps: ({ page, t }) => pressButton(page, t('auth.signOut')),
  },
]);
