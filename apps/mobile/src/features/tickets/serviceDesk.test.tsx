import { screen } from '@testing-library/react-native';

import { createPage, failWithStatus, type RouteStubs } from '@/testing/fakeApi';
import { buildProperty } from '@/testing/fixtures/account';
import { buildTicket, WORK_OPTIONS } from '@/testing/fixtures/tickets';
import { renderApp, setOnline } from '@/testing/renderApp';
import { fillField, pressButton, pressOption, selectOption } from '@/testing/userActions';

const TICKETS = [
  buildTicket(),
  buildTicket({ id: 'ticket-2', kind: 'reactive', title: 'Fan noisy' }),
];

function openServiceDesk(routes: RouteStubs = {}) {
  return renderApp({
    path: '/operations/tickets',
    routes: { 'GET /tickets': createPage(TICKETS), 'GET /work-options': WORK_OPTIONS, ...routes },
  });
}

async function raiseTicketOffline(title: string) {
  await screen.findByText('Tap leaking');
  await setOnline(false);
  await pressButton('Raise ticket');
  await fillField('Title', title);
  await pressButton('Raise ticket');
}

it('shows only the tickets of the selected tab', async () => {
  await openServiceDesk();
  await pressOption('Reactive maintenance');

  expect(await screen.findByText('Fan noisy')).toBeOnTheScreen();
  expect(screen.queryByText('Tap leaking')).not.toBeOnTheScreen();
});

it('leaves a tab for the tickets of every kind', async () => {
  await openServiceDesk();
  await pressButton('All tickets');

  expect(await screen.findAllByText(/Tap leaking|Fan noisy/)).toHaveLength(2);
});

it('opens every ticket that the Operations tab counts', async () => {
  await renderApp({ path: '/operations', routes: { 'GET /tickets': createPage(TICKETS) } });
  await pressButton('Service desk');

  expect(await screen.findByText('Open 2')).toBeOnTheScreen();
});

it('opens a listed resolved ticket while offline', async () => {
  await openServiceDesk({
    'GET /tickets': ({ query }) =>
      createPage(query.status === 'resolved' ? [buildTicket({ status: 'resolved' })] : []),
  });
  await pressOption('Resolved');
  await screen.findByText('Tap leaking');
  await setOnline(false);
  await pressButton(/Tap leaking/);

  expect(await screen.findByText('It drips all night.')).toBeOnTheScreen();
});

it('redirects a manager from "My tickets" to the Dashboard', async () => {
  await renderApp({ path: '/my-tickets' });

  expect(await screen.findByRole('tab', { name: /Home/, selected: true })).toBeOnTheScreen();
});

it('offers a retry when the list fails to load', async () => {
  const { api } = await openServiceDesk({ 'GET /tickets': failWithStatus(503) });
  await screen.findByText('Could not load tickets');
  api.stubRoutes({ 'GET /tickets': createPage([]) });
  await pressButton('Try again');

  expect(await screen.findByText('No open tickets')).toBeOnTheScreen();
});

it('sends a new ticket with its room and assignee', async () => {
  const { api } = await openServiceDesk();
  await pressButton('Raise ticket');
  await fillField('Title', ' No hot water ');
  await selectOption('Room', 'Room 101');
  await selectOption('Assign to', 'Sunita Devi');
  await pressButton('Raise ticket');

  expect(api.getRequests('POST /tickets')).toMatchObject([
    { body: { kind: 'tenant', title: 'No hot water', roomId: 'room-1', assigneeId: 'user-2' } },
  ]);
});

it('raises a ticket in the property that the route names, while another is selected', async () => {
  const { api } = await renderApp({
    path: '/tickets/new?propertyId=property-2',
    properties: [buildProperty(), buildProperty({ id: 'property-2', name: 'Cedar Court' })],
  });
  await fillField('Title', 'Lift stuck');
  await pressButton('Raise ticket');

  expect(api.getRequests('POST /tickets')[0]?.body).toMatchObject({ propertyId: 'property-2' });
});

it('requires a title', async () => {
  await renderApp({ path: '/tickets/new' });
  await pressButton('Raise ticket');

  expect(await screen.findByText('This cannot be empty')).toBeOnTheScreen();
});

it('lists a ticket raised offline as pending', async () => {
  await openServiceDesk();
  await raiseTicketOffline('No hot water');

  expect(await screen.findByRole('button', { name: /No hot water/ })).toHaveTextContent(/Pending/);
});

it('holds the comments of a rejected ticket', async () => {
  const { api } = await openServiceDesk({ 'POST /tickets': failWithStatus(422) });
  await raiseTicketOffline('No hot water');
  await pressButton(/No hot water/);
  await fillField('Write a comment', 'Since Monday');
  await pressButton('Send comment');
  await setOnline(true);
  await screen.findByText('Not saved');

  expect(screen.getByText('Since Monday')).toBeOnTheScreen();
  const { id } = api.getRequests('POST /tickets')[0]?.body as { id: string };
  expect(api.getRequests(`POST /tickets/${id}/comments`)).toEqual([]);
});

it('offers staff neither the marketplace nor an assignee', async () => {
  await renderApp({ path: '/tickets/new', properties: [buildProperty({ role: 'staff' })] });
  await screen.findByLabelText('Title');

  expect(screen.queryByText('To marketplace')).not.toBeOnTheScreen();
  expect(screen.queryByText('Assign to')).not.toBeOnTheScreen();
});
