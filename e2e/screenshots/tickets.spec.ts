import { createOwnerWithRoom, fillField, pressButton } from '../support';
import { addPhoto, PHOTO_CONTENT } from '../support/photos';
import { defineScenes, type Scene } from './support/scenes';

type StepContext = Parameters<NonNullable<Scene['steps']>>[0];

const path = '/operations/tickets';
const allKindsPath = `${path}?kind=all`;

function openLiftTicket({ page }: StepContext) {
  return pressButton(page, /Lift stops between floors/);
}

async function raiseTicket({ page, t }: StepContext, photoContent: Buffer) {
  await pressButton(page, t('tickets.raise'));
  await fillField(page, t('tickets.fields.title'), 'Wall paint is peeling behind the water cooler');
  await addPhoto(page, photoContent, t('photos.sources.library'));
  await pressButton(page, t('tickets.raise'));
}

defineScenes([
  { name: 'tickets', role: 'manager', path },
  { name: 'tickets-all-kinds', role: 'manager', path: allKindsPath },
  { name: 'tickets-all-properties', role: 'owner', property: 'all', path },
  { name: 'tickets-empty', arrange: createOwnerWithRoom, path },
  { name: 'tickets-loading', role: 'manager', path, loading: '/tickets' },
  { name: 'tickets-failed', role: 'manager', path, failing: '/tickets' },
  { name: 'my-tickets', role: 'staff', path: '/my-tickets' },
  { name: 'ticket-new', role: 'manager', path: '/tickets/new' },
  { name: 'ticket-detail', role: 'manager', path: allKindsPath, steps: openLiftTicket },
  {
    name: 'ticket-marketplace',
    role: 'manager',
    path: allKindsPath,
    steps: ({ page }) => pressButton(page, /Update the listing photos/),
  },
  {
    name: 'ticket-resolve',
    role: 'manager',
    path: allKindsPath,
    steps: async (context) => {
      await openLiftTicket(context);
      await pressButton(context.page, context.t('tickets.actions.resolved'));
    },
  },
  {
    name: 'ticket-queued',
    arrange: createOwnerWithRoom,
    path,
    offline: true,
    steps: async ({ page, t }) => {
      await raiseTicket({ page, t }, PHOTO_CONTENT);
      await pressButton(page, /Wall paint/);
      await fillField(page, t('tickets.writeComment'), 'The wall is damp too.');
      await pressButton(page, t('tickets.sendComment'));
    },
  },
  {
    name: 'ticket-rejected-photo',
    arrange: createOwnerWithRoom,
    path,
    steps: async ({ page, t }) => {
      await raiseTicket({ page, t }, Buffer.from('Rent list'));
      await pressButton(page, t('outbox.review'));
      await pressButton(page, t('outbox.editAndResend'));
    },
  },
  {
    name: 'photo-full-screen',
    role: 'staff',
    path: '/tickets/new',
    steps: async ({ page, t }) => {
      await addPhoto(page, PHOTO_CONTENT, t('photos.sources.library'));
      await pressButton(page, t('photos.view'));
    },
  },
]);
