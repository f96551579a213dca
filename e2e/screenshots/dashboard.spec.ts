import { createOwnerWithProperty } from '../support';
import { defineScenes } from './support/scenes';

defineScenes([
  { name: 'dashboard', role: 'owner' },
  { name: 'dashboard-all-properties', role: 'owner', property: 'all' },
  { name: 'dashboard-staff', role: 'staff' },
  { name: 'dashboard-empty', arrange: createOwnerWithProperty },
  { name: 'dashboard-loading', role: 'owner', loading: '/dashboard' },
  { name: 'dashboard-failed', role: 'owner', failing: '/dashboard' },
  { name: 'dashboard-offline', role: 'owner', offline: true },
]);
