import { createOwnerWithProperty, fillField, pressButton } from '../support';
import { createOccupiedRoom, createTenantWithRentDue } from '../support/rentCollection';
import { defineScenes, type Scene } from './support/scenes';

const openUpiQr: Scene['steps'] = async ({ page, t }) => {
  await pressButton(page, /\d{3} [A-H] · /);
  await pressButton(page, t('upi.showQr'));
};

const enterReading: NonNullable<Scene['steps']> = async ({ page, t }) => {
  await fillField(page, t('electricity.previousReading'), '1000');
  await fillField(page, t('electricity.reading'), '1125');
  await fillField(page, t('electricity.rate'), '8');
};

defineScenes([
  { name: 'reminder-booking', arrange: createTenantWithRentDue },
  {
    name: 'reminder-all',
    role: 'owner',
    path: '/payments',
    steps: ({ page, t }) => pressButton(page, t('reminders.remindAll')),
  },
  {
    name: 'reminder-pending-payment',
    arrange: createTenantWithRentDue,
    steps: async ({ page, t }) => {
      await pressButton(page, t('payments.recordPayment'));
      await fillField(page, t('common.amount'), '4000');
      await page.context().setOffline(true);
      await pressButton(page, t('payments.recordAmount', { amount: '₹4,000' }));
      await pressButton(page, t('reminders.remind'));
    },
  },
  {
    name: 'reminder-opened',
    arrange: async () => ({ ...(await createOccupiedRoom()), path: '/payments' }),
    steps: async ({ page, t }) => {
      await pressButton(page, t('reminders.remindAll'));
      await pressButton(page, t('reminders.openWhatsApp'));
      await page.getByText(t('reminders.remindedToday')).waitFor();
      await pressButton(page, t('common.close'));
    },
  },
  { name: 'upi-qr', role: 'owner', path: '/payments', steps: openUpiQr },
  {
    name: 'upi-missing',
    arrange: async () => ({ ...(await createOccupiedRoom()), path: '/payments' }),
    steps: openUpiQr,
  },
  { name: 'electricity', role: 'owner', path: '/payments/electricity' },
  { name: 'electricity-empty', arrange: createOwnerWithProperty, path: '/payments/electricity' },
  { name: 'electricity-loading', role: 'owner', path: '/payments/electricity', loading: '/meters' },
  { name: 'electricity-failed', role: 'owner', path: '/payments/electricity', failing: '/meters' },
  { name: 'electricity-form', arrange: createOccupiedRoom, steps: enterReading },
  {
    name: 'electricity-form-mismatch',
    arrange: createOccupiedRoom,
    steps: async ({ page, t }) => {
      await enterReading({ page, t });
      await fillField(page, /Imran Khan/, '200');
    },
  },
  {
    name: 'vacancies-share',
    role: 'owner',
    path: '/operations/rooms',
    steps: ({ page, t }) => pressButton(page, t('vacancies.title')),
  },
]);
