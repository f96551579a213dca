import { createAccount, createOwnerWithProperty, getDemoAccount, pressButton } from '../support';
import { defineScenes } from './support/scenes';

defineScenes([
  { name: 'property-first', arrange: async () => ({ account: await createAccount() }) },
  { name: 'property-picker', role: 'owner', path: '/properties' },
  { name: 'property-edit', role: 'owner', path: '/properties/edit' },
  { name: 'property-prompt', role: 'owner', property: 'all', path: '/bookings/new' },
  { name: 'property-new', role: 'owner', path: '/properties/new' },
  { name: 'property-picker-staff', role: 'staff', path: '/properties' },
  { name: 'property-picker-initial', arrange: async () => ({ account: getDemoAccount('head') }) },
  {
    name: 'property-owner-settings',
    role: 'owner',
    path: '/properties/edit',
    steps: ({ page, t }) => page.getByText(t('properties.delete')).scrollIntoViewIfNeeded(),
  },
  {
    name: 'property-transfer',
    role: 'owner',
    path: '/properties/edit',
    steps: ({ page, t }) => pressButton(page, new RegExp(t('properties.transfer'))),
  },
  {
    name: 'property-delete',
    path: '/properties/edit',
    arrange: createOwnerWithProperty,
    steps: ({ page, t }) => pressButton(page, t('properties.delete')),
  },
]);
