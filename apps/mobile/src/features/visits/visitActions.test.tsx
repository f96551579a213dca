import type { VisitResponse } from '@roostdesk/contracts';
import { screen } from '@testing-library/react-native';

import { setTestClock } from '@/testing/clock';
import { createPage, failWithStatus, type RouteStubs } from '@/testing/fakeApi';
import { buildBooking } from '@/testing/fixtures/bookings';
import { buildRoom } from '@/testing/fixtures/rooms';
import { buildVisit } from '@/testing/fixtures/visits';
import { renderApp } from '@/testing/renderApp';
import { fillField, pickDate, pressButton } from '@/testing/userActions';

setTestClock('2027-01-09T04:00:00Z');

function renderVisit(overrides: Partial<VisitResponse> = {}, routes: RouteStubs = {}) {
  const visit = buildVisit(overrides);
  return renderApp({
    path: '/visits/visit-1',
    routes: {
      'GET /visits/visit-1': visit,
      'GET /rooms': createPage([buildRoom()]),
      'POST /visits/visit-1/reschedule': visit,
      'POST /visits/visit-1/close': visit,
      'POST /visits/visit-1/cancel': visit,
      ...routes,
    },
  });
}

it("shows the server's reason when accepting is refused", async () => {
  const reason = 'This visit is already closed or cancelled';
  await renderVisit({}, { 'POST /visits/visit-1/accept': failWithStatus(422, { reason }) });
  await pressButton('Accept');

  expect(await screen.findByText(reason)).toBeOnTheScreen();
});

it('accepts once when pressed again before the visit is refetched', async () => {
  const route = 'POST /visits/visit-1/accept';
  const { api } = await renderVisit({}, { [route]: buildVisit({ status: 'accepted' }) });
  await pressButton('Accept');
  await screen.findByText('Visit accepted');
  await pressButton('Accept');

  expect(api.getRequests(route)).toHaveLength(1);
});

it('reschedules to a time in India', async () => {
  const { api } = await renderVisit();
  await pressButton('Reschedule');
  await pickDate('Date and time', '2027-01-10T11:00');
  await pressButton('Save new time');

  await screen.findByText('Visit rescheduled');
  expect(api.getRequests('POST /visits/visit-1/reschedule')).toMatchObject([
    { body: { scheduledAt: '2027-01-10T11:00:00+05:30' } },
  ]);
});

it('refuses to reschedule to earlier today', async () => {
  const { api } = await renderVisit();
  await pressButton('Reschedule');
  await pickDate('Date and time', '2027-01-09T09:00');
  await pressButton('Save new time');

  await screen.findByText('Choose a time in the future');
  expect(api.getRequests('POST /visits/visit-1/reschedule')).toEqual([]);
});

it('closes a no-show without offering a booking', async () => {
  const { api } = await renderVisit({ status: 'accepted' });
  await pressButton('Close visit');
  await pressButton(/No-show/);

  await screen.findByText('Visit closed');
  expect(api.getRequests('POST /visits/visit-1/close')[0]?.body).toEqual({ outcome: 'no_show' });
  expect(screen.queryByText('Book a bed now?')).toBeNull();
});

it('offers the prefilled booking form for a converted visit', async () => {
  await renderVisit({ status: 'accepted' });
  await pressButton('Close visit');
  await pressButton(/Converted/);
  await pressButton('Book a bed');

  expect(await screen.findByLabelText('Tenant name')).toHaveDisplayValue('Karan Malhotra');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('9000000007');
});

it('offers no second booking for a converted visit when the bookings fail to load', async () => {
  await renderVisit(
    { status: 'closed', outcome: 'converted' },
    { 'GET /bookings': failWithStatus(503) },
  );

  await screen.findByRole('button', { name: 'Try again' });

  expect(screen.queryByText('Book a bed')).toBeNull();
});

it('links a converted visit to the booking that has its phone number', async () => {
  await renderVisit(
    { status: 'closed', outcome: 'converted' },
    { 'GET /bookings': createPage([buildBooking({ tenantPhone: '9000000007' })]) },
  );

  expect(await screen.findByText('View booking')).toBeOnTheScreen();
});

it('cancels a visit only after a confirmation', async () => {
  const { api } = await renderVisit();
  await pressButton('More actions');
  await pressButton('Cancel visit');
  await screen.findByText('Cancel this visit?');
  expect(api.getRequests('POST /visits/visit-1/cancel')).toEqual([]);

  await pressButton('Cancel visit');

  expect(await screen.findByText('Visit cancelled')).toBeOnTheScreen();
});

describe('the walk-in form', () => {
  async function submitWalkIn(phoneNumber: string) {
    const app = await renderApp({ path: '/visits/new', routes: { 'POST /visits': buildVisit() } });
    await fillField('Visitor name', ' Ritesh Saxena ');
    await fillField('Phone', phoneNumber);
    await pickDate('Date and time', '2027-01-09T08:00');
    await pressButton('Save visit');
    return app;
  }

  it('saves normalized input for a time earlier today', async () => {
    const { api } = await submitWalkIn('+91 90000-00002');

    await screen.findByText('Visit saved');
    expect(api.getRequests('POST /visits')[0]?.body).toEqual({
      propertyId: 'property-1',
      visitorName: 'Ritesh Saxena',
      visitorPhone: '9000000002',
      scheduledAt: '2027-01-09T08:00:00+05:30',
    });
  });

  it('refuses a phone number with nine digits', async () => {
    const { api } = await submitWalkIn('900000002');

    await screen.findByText('Enter a 10-digit phone number');
    expect(api.getRequests('POST /visits')).toEqual([]);
  });
});
