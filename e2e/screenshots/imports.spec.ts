import type { BookingResponse, ExistingTenantCreate } from '@roostdesk/contracts';

import {
  callApi,
  createOwnerWithProperty,
  createOwnerWithRoom,
  fillField,
  getButton,
  getIndiaDate,
  getVisibleText,
  pressButton,
  pressOption,
  stallApiRequests,
} from '../support';
import { chooseRegister, INVALID_REGISTER_ROWS, VALID_REGISTER_ROWS } from '../support/registers';
import { defineScenes, type Scene } from './support/scenes';

type SceneContext = Parameters<NonNullable<Scene['steps']>>[0];

const importScene = { arrange: createOwnerWithProperty, path: '/imports/new' };

async function checkRegister({ page, t }: SceneContext, rows = VALID_REGISTER_ROWS) {
  await chooseRegister(page, t('imports.chooseFile'), rows);
  await pressOption(page, t('existingTenants.rentIncluded'));
  await pressButton(page, t('imports.check'));
  await getButton(page, t('imports.check')).waitFor({ state: 'hidden' });
}

async function arrangeExistingTenant(pathSuffix = '') {
  const { account, propertyId, bed } = await createOwnerWithRoom();
  const booking: BookingResponse = await callApi(account, 'POST', '/bookings/existing', {
    bedId: bed.id,
    tenantName: 'Rohan Iyer',
    tenantPhone: '9000000001',
    checkInDate: '2024-04-03',
    rent: '9000.00',
    advanceHeld: '18000.00',
    outstandingAmount: '4500.00',
    firstBillingPeriod: getIndiaDate().slice(0, 7),
  } satisfies ExistingTenantCreate);
  return { account, propertyId, path: `/bookings/${booking.id}${pathSuffix}` };
}

defineScenes([
  { name: 'import-form', ...importScene },
  { name: 'import-preview', ...importScene, steps: checkRegister },
  {
    name: 'import-errors',
    ...importScene,
    steps: (context) => checkRegister(context, INVALID_REGISTER_ROWS),
  },
  {
    name: 'import-progress',
    ...importScene,
    steps: async ({ page, t }) => {
      await checkRegister({ page, t });
      await stallApiRequests(page, '/imports/tenants');
      await pressButton(page, t('imports.confirm', { count: 3 }));
    },
  },
  {
    name: 'import-done',
    ...importScene,
    steps: async ({ page, t }) => {
      await checkRegister({ page, t });
      await pressButton(page, t('imports.confirm', { count: 3 }));
      await getVisibleText(page, t('imports.doneTitle')).waitFor();
    },
  },
  {
    name: 'import-nothing-new',
    arrange: async () => ({ ...(await arrangeExistingTenant()), path: importScene.path }),
    steps: (context) => checkRegister(context, VALID_REGISTER_ROWS.slice(0, 1)),
  },
  {
    name: 'rooms-batch',
    arrange: createOwnerWithProperty,
    path: '/rooms/new',
    steps: async ({ page, t }) => {
      await pressOption(page, t('roomBatch.manyRooms'));
      await fillField(page, t('roomBatch.lastFloor'), '3');
      await fillField(page, t('roomBatch.roomsPerFloor'), '6');
      await fillField(page, t('rooms.rentPerBed'), '9,000');
    },
  },
  {
    name: 'booking-already-staying',
    role: 'owner',
    path: '/bookings/new',
    steps: ({ page, t }) => pressOption(page, t('existingTenants.alreadyStaying')),
  },
  { name: 'booking-existing-tenant', arrange: arrangeExistingTenant },
  { name: 'booking-opening-balances', arrange: () => arrangeExistingTenant('/opening-balances') },
  {
    name: 'export-sheet',
    role: 'owner',
    path: '/more/reports',
    steps: ({ page, t }) => pressButton(page, t('dataExport.title')),
  },
]);
