import { createOwnerWithProperty, pressButton } from '../support';
import { defineScenes } from './support/scenes';

const TEAM = { role: 'owner', path: '/more/team' } as const;

defineScenes([
  { name: 'team', ...TEAM },
  { name: 'team-loading', ...TEAM, loading: '/memberships' },
  { name: 'team-failed', ...TEAM, failing: '/memberships' },
  { name: 'team-offline', ...TEAM, property: 'all', offline: true },
  { name: 'team-empty', path: TEAM.path, arrange: createOwnerWithProperty },
  { name: 'team-invite', role: 'owner', path: '/team/invite' },
  { name: 'team-member', ...TEAM, steps: ({ page }) => pressButton(page, /Vivek/) },
  { name: 'team-member-invited', ...TEAM, steps: ({ page }) => pressButton(page, /farah/) },
  {
    name: 'team-member-role',
    ...TEAM,
    steps: async ({ page }) => {
      await pressButton(page, /Vivek/);
      await pressButton(page, /^Maple House/);
    },
  },
  {
    name: 'team-member-add-property',
    ...TEAM,
    steps: async ({ page, t }) => {
      await pressButton(page, /Meera/);
      await pressButton(page, t('team.addProperty'));
    },
  },
  {
    name: 'team-member-remove',
    ...TEAM,
    steps: async ({ page, t }) => {
      await pressButton(page, /Vivek/);
      await pressButton(page, t('team.removeFromTeam'));
    },
  },
]);
