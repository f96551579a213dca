import {
  createBooking,
  createOwnerWithRoom,
  fillField,
  pressButton,
  selectOption,
} from '../support';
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
]);
