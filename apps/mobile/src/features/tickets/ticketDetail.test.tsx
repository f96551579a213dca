import type { TicketResponse } from '@roostdesk/contracts';
import { screen } from '@testing-library/react-native';

import { emitChange } from '@/testing/emitChange';
import { createPage, failWithStatus, type RouteStubs } from '@/testing/fakeApi';
import { readOutboxItems } from '@/testing/fixtures/outbox';
import { buildTicket, WORK_OPTIONS } from '@/testing/fixtures/tickets';
import { renderApp, setOnline } from '@/testing/renderApp';
import { fillField, pressButton, selectOption } from '@/testing/userActions';

const STATUS_ROUTE = 'POST /tickets/ticket-1/status';

async function openTicket(overrides: Partial<TicketResponse> = {}, routes: RouteStubs = {}) {
  const app = await renderApp({
    path: '/tickets/ticket-1',
    routes: {
      'GET /tickets/ticket-1': buildTicket(overrides),
      'GET /tickets/ticket-1/comments': createPage([]),
      'GET /work-options': WORK_OPTIONS,
      ...routes,
    },
  });
  await screen.findByText('No comments yet.');
  return app;
}

it('shows a status changed offline as pending', async () => {
  await openTicket();
  await setOnline(false);
  await pressButton('Start work');

  expect(screen.getByText('In progress')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

it('sends the asset condition with the resolution', async () => {
  const { api } = await openTicket({ kind: 'reactive', assetId: 'asset-1', assetName: 'Lift 1' });
  await pressButton('Resolve');
  await selectOption('Condition of Lift 1', 'Out of service');
  await pressButton('Resolve ticket');

  expect(api.getRequests(STATUS_ROUTE)).toMatchObject([
    { body: { status: 'resolved', assetCondition: 'out_of_service' } },
  ]);
});

it('does not resolve when a double tap on "Start work" reaches the button that replaces it', async () => {
  const { services } = await openTicket();
  await pressButton('Start work');
  await pressButton('Resolve');

  expect(readOutboxItems(services)).toMatchObject([
    { payload: { change: { status: 'in_progress' } } },
  ]);
});

it('queues what was done as a comment after the resolution', async () => {
  const { services } = await openTicket();
  await pressButton('Resolve');
  await fillField(/^What was done/, ' Washer replaced ');
  await pressButton('Resolve ticket');

  expect(readOutboxItems(services).map(({ payload }) => payload)).toMatchObject([
    { change: { status: 'resolved' } },
    { comment: { body: 'Washer replaced' } },
  ]);
});

it('keeps the resolve sheet when a colleague resolves the ticket', async () => {
  const { api, services } = await openTicket();
  await pressButton('Resolve');
  await fillField(/^What was done/, 'Washer replaced');

  api.stubRoutes({ 'GET /tickets/ticket-1': buildTicket({ status: 'resolved' }) });
  await emitChange(services, 'tickets');
  await screen.findByText('Resolved', { includeHiddenElements: true });

  expect(screen.getByLabelText(/^What was done/)).toHaveDisplayValue('Washer replaced');
});

it('reports a status change that the phone could not store', async () => {
  const { services } = await openTicket();
  jest.spyOn(services.keyValueStorage, 'setItem').mockImplementation(() => {
    throw new Error('Disk full');
  });
  await pressButton('Start work');

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
});

it('names the property under "All properties"', async () => {
  const routes = { 'GET /tickets/ticket-1': buildTicket() };
  await renderApp({ path: '/tickets/ticket-1', selection: 'all', routes });

  expect(await screen.findByText('Tenant · Maple House')).toBeOnTheScreen();
});

it('returns to the saved status when a change is rejected', async () => {
  await openTicket({}, { [STATUS_ROUTE]: failWithStatus(422) });
  await pressButton('Start work');
  await screen.findByText('Not saved');

  expect(screen.getByText('Open')).toBeOnTheScreen();
});

it('resends a rejected status change after an edit', async () => {
  const { api } = await openTicket({}, { [STATUS_ROUTE]: failWithStatus(422) });
  await pressButton('Start work');
  await pressButton('Review');
  await pressButton('Edit and resend');
  await selectOption('Status', 'Closed');
  await pressButton('Resend');

  expect(api.getRequests(STATUS_ROUTE).at(-1)?.body).toEqual({ status: 'closed' });
});

it('offers only Discard for a status change of a ticket that was closed meanwhile', async () => {
  await openTicket({}, { [STATUS_ROUTE]: failWithStatus(422, { code: 'ticket_closed' }) });
  await pressButton('Start work');
  await pressButton('Review');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Retry|Edit and resend/ })).toBeNull();
});

it('offers no status change on a marketplace ticket', async () => {
  await openTicket({ kind: 'to_marketplace', syncState: 'synced' });

  expect(screen.queryByRole('button', { name: /Resolve|Start work/ })).not.toBeOnTheScreen();
});

it('queues one comment after another', async () => {
  await openTicket();
  for (const body of ['Plumber called', 'He comes at 2']) {
    await fillField('Write a comment', body);
    await pressButton('Send comment');
  }

  expect(screen.getByText('Plumber called')).toBeOnTheScreen();
  expect(screen.getByText('He comes at 2')).toBeOnTheScreen();
});

it('reopens a rejected comment with its text', async () => {
  await openTicket({}, { 'POST /tickets/ticket-1/comments': failWithStatus(422) });
  await fillField('Write a comment', 'Plumber called');
  await pressButton('Send comment');
  await pressButton('Review');
  await pressButton('Edit and resend');

  expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('Plumber called');
});

it('assigns the ticket to a member', async () => {
  const { api } = await openTicket();
  await pressButton('Assigned to: Unassigned');
  await selectOption('Assign to', 'Sunita Devi');
  await pressButton('Save');

  expect(api.getRequests('PATCH /tickets/ticket-1')).toMatchObject([
    { body: { assigneeId: 'user-2' } },
  ]);
});
