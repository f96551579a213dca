import { pressButton, selectOption } from '../support';
import { openDemoRecord } from './support/demoRecords';
import { defineScenes, type Scene } from './support/scenes';

const arrangeActiveBooking = openDemoRecord('/bookings', 'status=active');
const arrangeExitedBooking = openDemoRecord('/bookings', 'status=exited');
const arrangePayment = openDemoRecord('/payments', '');

const openPartialDue: NonNullable<Scene['steps']> = ({ page, t }) =>
  pressButton(page, new RegExp(t('payments.statuses.partial')));

defineScenes([
  { name: 'payments-overdue', role: 'owner', path: '/payments?filter=overdue' },
  { name: 'due-sheet', arrange: arrangeExitedBooking, steps: openPartialDue },
  {
    name: 'due-waiver',
    arrange: arrangeExitedBooking,
    steps: async ({ page, t }) => {
      await openPartialDue({ page, t });
      await pressButton(page, t('corrections.waive'));
    },
  },
  { name: 'payment-detail', arrange: arrangePayment },
  {
    name: 'payment-void',
    arrange: arrangePayment,
    steps: ({ page, t }) => pressButton(page, t('corrections.voidPayment')),
  },
  {
    name: 'payment-early-rent',
    arrange: openDemoRecord('/bookings', 'status=on_notice'),
    steps: ({ page, t }) => pressButton(page, t('payments.recordPayment')),
  },
  {
    name: 'booking-menu',
    arrange: arrangeActiveBooking,
    steps: ({ page, t }) => pressButton(page, t('common.moreActions')),
  },
  {
    name: 'booking-swap',
    arrange: openDemoRecord('/bookings', 'status=active', '/move'),
    steps: ({ page, t }) =>
      selectOption(page, t('transfers.newBed'), t('rooms.roomName', { number: '102 B' })),
  },
  { name: 'booking-cancel', arrange: openDemoRecord('/bookings', 'status=reserved', '/cancel') },
  { name: 'booking-cancelled', arrange: openDemoRecord('/bookings', 'status=cancelled') },
  { name: 'booking-exited', arrange: arrangeExitedBooking },
  {
    name: 'booking-history',
    arrange: arrangeExitedBooking,
    steps: ({ page, t }) =>
      page
        .getByRole('heading', { name: t('history.title') })
        .evaluate((element) => element.scrollIntoView()),
  },
]);
