import { randomUUID } from 'node:crypto';

import { createOwnerWithRoom, fillField, pressButton, stubApiError } from '../support';
import { createStaffWithoutWork } from '../support/members';
import { addPhoto, PHOTO_CONTENT } from '../support/photos';
import { defineScenes, type StepContext } from './support/scenes';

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

async function openRejectedDraft({ page, t }: StepContext) {
  await pressButton(page, t('outbox.review'));
  await pressButton(page, t('outbox.editAndResend'));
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
      await openRejectedDraft({ page, t });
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
  { name: 'my-tickets-empty', arrange: createStaffWithoutWork, path: '/my-tickets' },
  { name: 'ticket-new-staff', role: 'staff', path: '/tickets/new' },
  { name: 'ticket-unavailable', role: 'staff', path: `/tickets/${randomUUID()}` },
  {
    name: 'ticket-loading',
    role: 'staff',
    path: `/tickets/${randomUUID()}`,
    loading: /^\/tickets/,
  },
  {
    name: 'ticket-assign',
    role: 'manager',
    path: allKindsPath,
    steps: async ({ page, t }) => {
      await openLiftTicket({ page, t });
      await pressButton(page, new RegExp(`^${t('work.assignedTo')}: `));
    },
  },
  {
    name: 'ticket-rejected-status',
    role: 'manager',
    path: allKindsPath,
    steps: async ({ page, t }) => {
      await stubApiError(page, /\/status$/, 422, {
        code: 'ticket_resolved',
        reason: 'This ticket is already resolved. Reopen it first.',
      });
      await openLiftTicket({ page, t });
      await pressButton(page, t('tickets.actions.resolved'));
      await pressButton(page, t('tickets.resolveTitle'));
      await openRejectedDraft({ page, t });
    },
  },
  {
    name: 'ticket-rejected-comment',
    role: 'manager',
    path: allKindsPath,
    steps: async ({ page, t }) => {
      await stubApiError(page, /\/comments$/, 403, { code: 'forbidden', reason: 'forbidden' });
      await openLiftTicket({ page, t });
      await fillField(
        page,
        t('tickets.writeComment'),
        'The technician needs the machine room key.',
      );
      await pressButton(page, t('tickets.sendComment'));
      await openRejectedDraft({ page, t });
    },
  },
]);
