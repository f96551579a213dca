import { createAccount } from '../support';
import { defineScenes } from './support/scenes';

defineScenes([
  { name: 'property-first', arrange: async () => ({ account: await createAccount() }) },
  { name: 'property-picker', role: 'owner', path: '/properties' },
  { name: 'property-edit', role: 'owner', path: '/properties/edit' },
  { name: 'property-prompt', role: 'owner', property: 'all', path: '/bookings/new' },
]);
