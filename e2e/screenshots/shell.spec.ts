import { pressButton } from '../support';
import { defineScenes } from './support/scenes';

defineScenes([
  { name: 'startup-loading', role: 'owner', loading: '/properties' },
  { name: 'startup-failed', role: 'owner', failing: '/properties' },
  { name: 'more', role: 'owner', path: '/more' },
  { name: 'more-staff', role: 'staff', path: '/more' },
  {
    name: 'profile',
    role: 'owner',
    path: '/more',
    steps: ({ page }) => pressButton(page, /owner@example/),
  },
]);
