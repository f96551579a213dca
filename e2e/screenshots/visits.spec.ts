import {
  callApi,
  createOwnerWithProperty,
  createOwnerWithRoom,
  getIndiaDate,
  pickDate,
  pressButton,
  pressOption,
} from '../support';
import { createOwnerWithFailedSyncs } from '../support/failedSyncs';
import { createOwnerWithVisitRequest } from '../support/visits';
import { defineScenes, type StepContext } from './support/scenes';

const path = '/tenants/visits';
const todayPath = '/tenants/visits/today';

function createPastRequest() {
  return createOwnerWithVisitRequest({
    visitorName: 'Venkata Naga Sai Lakshmi Narasimha Subrahmanyam Chintalapati',
    dayOffset: -3,
  });
}

async function createWalkIn() {
  const owner = await createOwnerWithRoom();
  const visit = await callApi<{ id: string }>(owner.account, 'POST', '/visits', {
    propertyId: owner.propertyId,
    visitorName: 'Ritesh Saxena',
    visitorPhone: '9000000009',
    scheduledAt: `${getIndiaDate(1)}T10:00:00+05:30`,
  });
  return { ...owner, path: `/visits/${visit.id}` };
}

async function convertVisit({ page, t }: StepContext) {
  await pressButton(page, t('visits.close'));
  await pressButton(page, new RegExp(`^${t('visits.outcomes.converted')}`));
  await page.getByText(t('visits.bookTitle')).waitFor();
}

async function openConvertedVisit({ page, t }: StepContext) {
  await pressOption(page, t('visits.statuses.closed'));
  await pressButton(page, /^Vivek Chandra/);
}

defineScenes([
  { name: 'visits', role: 'manager', path },
  { name: 'visits-today', role: 'manager', path: todayPath },
  { name: 'visits-today-none', arrange: createPastRequest, path: todayPath },
  { name: 'visits-empty', arrange: createOwnerWithProperty, path },
  { name: 'visits-loading', role: 'manager', path, loading: '/visits' },
  { name: 'visits-failed', role: 'manager', path, failing: '/visits' },
  { name: 'visits-all-offline', role: 'owner', property: 'all', path, offline: true },
  { name: 'visits-new', role: 'manager', path: '/visits/new' },
  {
    name: 'visits-closed',
    role: 'manager',
    path,
    steps: ({ page, t }) => pressOption(page, t('visits.statuses.closed')),
  },
  {
    name: 'visits-detail',
    role: 'manager',
    path,
    steps: ({ page }) => pressButton(page, /^Karan Malhotra/),
  },
  { name: 'visits-detail-converted', role: 'manager', path, steps: openConvertedVisit },
  {
    name: 'visits-detail-bookings-failed',
    role: 'manager',
    path,
    failing: '/bookings',
    steps: async ({ page, t }) => {
      await openConvertedVisit({ page, t });
      await page.getByText(t('bookings.loadFailed')).waitFor();
    },
  },
  {
    name: 'visits-reschedule',
    role: 'manager',
    path,
    steps: async ({ page, t }) => {
      await pressButton(page, t('visits.reschedule'));
      await pickDate(page, t('visits.dateAndTime'), `${getIndiaDate(-1)}T11:00`);
      await pressButton(page, t('visits.saveTime'));
    },
  },
  {
    name: 'visits-outcome',
    arrange: createWalkIn,
    steps: ({ page, t }) => pressButton(page, t('visits.close')),
  },
  { name: 'visits-booking-offer', arrange: createWalkIn, steps: convertVisit },
  {
    name: 'visits-booking',
    arrange: async () => {
      const setup = await createWalkIn();
      return { ...setup, path: `${setup.path}/booking` };
    },
  },
  { name: 'sync-banner', arrange: createOwnerWithFailedSyncs, path: '/operations/rooms' },
  {
    name: 'sync-bed-sheet',
    arrange: createOwnerWithFailedSyncs,
    path: '/operations/rooms',
    steps: ({ page, t }) => pressButton(page, new RegExp(`, ${t('rooms.statuses.blocked')}`)),
  },
]);
