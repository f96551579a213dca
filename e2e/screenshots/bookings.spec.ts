import {
  createBooking,
  createOwnerWithRoom,
  fillField,
  pressButton,
  pressOption,
  selectOption,
} from '../support';
import { createTenantWithRentDue } from '../support/rentCollection';
import { openDemoRecord } from './support/demoRecords';
import { defineScenes } from './support/scenes';

async function arrangeExtremeBooking() {
  const owner = await createOwnerWithRoom();
  const booking = await createBooking(owner.account, owner.bed.id, {
    tenantName: 'Venkatanarasimha Rajuvaripeta Subrahmanyam Chandrasekharan K',
    rent: '10000000.00',
    advance: '10000000.00',
  });
  return { ...owner, path: `/bookings/${booking.id}` };
}

defineScenes([
  { name: 'tenants', role: 'owner', path: '/tenants' },
  { name: 'tenants-empty', arrange: createOwnerWithRoom, path: '/tenants' },
  { name: 'tenants-loading', role: 'owner', path: '/tenants', loading: '/bookings' },
  { name: 'tenants-failed', role: 'owner', path: '/tenants', failing: '/bookings' },
  { name: 'tenants-offline', role: 'owner', property: 'all', path: '/tenants', offline: true },
  {
    name: 'tenants-no-match',
    arrange: createOwnerWithRoom,
    path: '/tenants',
    steps: ({ page, t }) => pressOption(page, t('bookings.sources.online')),
  },
  {
    name: 'booking-detail',
    role: 'owner',
    path: '/operations/rooms',
    steps: async ({ page, t }) => {
      await pressButton(page, new RegExp(`, ${t('rooms.statuses.occupied')},`));
      await pressButton(page, t('bookings.viewBooking'));
    },
  },
  { name: 'booking-detail-extreme', arrange: arrangeExtremeBooking },
  {
    name: 'booking-ledger-failed',
    arrange: () => createTenantWithRentDue(),
    failing: /\/ledger$/,
    steps: ({ page, t }) => page.getByText(t('common.retry')).waitFor(),
  },
  {
    name: 'booking-bed-picker',
    role: 'owner',
    path: '/bookings/new',
    steps: ({ page, t }) => pressButton(page, new RegExp(`^${t('common.bed')}: `)),
  },
  {
    name: 'booking-form-error',
    arrange: createOwnerWithRoom,
    path: '/bookings/new',
    steps: async ({ page, t }) => {
      await fillField(page, t('bookings.tenantName'), 'Siddharth Menon');
      await fillField(page, t('common.phone'), '90000 0001');
      await selectOption(page, t('common.bed'), t('rooms.roomName', { number: '101 B' }));
      await pressButton(page, t('bookings.save'));
    },
  },
  {
    name: 'booking-edit-reserved',
    arrange: openDemoRecord('/bookings', 'status=reserved', '/edit'),
  },
  { name: 'booking-edit-active', arrange: openDemoRecord('/bookings', 'status=active', '/edit') },
  {
    name: 'booking-loading',
    arrange: openDemoRecord('/bookings', 'status=active'),
    loading: /bookings/,
  },
  {
    name: 'booking-pending-payment',
    arrange: createTenantWithRentDue,
    steps: async ({ page, t }) => {
      await pressButton(page, t('payments.recordPayment'));
      await fillField(page, t('common.amount'), '4000');
      await page.context().setOffline(true);
      await pressButton(page, t('payments.recordAmount', { amount: '₹4,000' }));
    },
  },
]);
