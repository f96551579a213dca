import { createOwnerWithProperty } from '../support';
import { createStaffWithoutWork } from '../support/members';
import { defineScenes } from './support/scenes';

const STAFF_LISTS = /^\/(tasks|tickets)$/;

defineScenes([
  { name: 'dashboard', role: 'owner' },
  { name: 'dashboard-all-properties', role: 'owner', property: 'all' },
  { name: 'dashboard-staff', role: 'staff' },
  { name: 'dashboard-empty', arrange: createOwnerWithProperty },
  { name: 'dashboard-loading', role: 'owner', loading: '/dashboard' },
  { name: 'dashboard-failed', role: 'owner', failing: '/dashboard' },
  { name: 'dashboard-offline', role: 'owner', offline: true },
  { name: 'dashboard-staff-empty', arrange: createStaffWithoutWork },
  { name: 'dashboard-staff-loading', role: 'staff', loading: STAFF_LISTS },
  { name: 'dashboard-staff-failed', role: 'staff', failing: STAFF_LISTS },
]);
