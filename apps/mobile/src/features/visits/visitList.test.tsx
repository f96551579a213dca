import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { setTestClock } from '@/testing/clock';
import { emitChange } from '@/testing/emitChange';
import {
  createPage,
  failWithStatus,
  type RecordedRequest,
  type RouteStubs,
} from '@/testing/fakeApi';
import { buildDashboard } from '@/testing/fixtures/dashboard';
import { buildVisit } from '@/testing/fixtures/visits';
import { renderApp, setOnline } from '@/testing/renderApp';
import { pickDate, pressButton, pressOption } from '@/testing/userActions';

setTestClock('2027-01-09T04:00:00Z');

const OPEN_VISITS = createPage([
  buildVisit(),
  buildVisit({ id: 'visit-2', visitorName: 'Ritesh Saxena', status: 'accepted' }),
  // Midnight in India, which is still 9 January in UTC.
  buildVisit({ id: 'visit-3', visitorName: 'Faisal Ahmed', scheduledAt: '2027-01-09T18:30:00Z' }),
]);

function renderVisits(response: RouteStubs['GET /visits'] = OPEN_VISITS) {
  return renderApp({ path: '/tenants/visits', routes: { 'GET /visits': response } });
}

it('starts on the requests', async () => {
  await renderVisits();

  expect(await screen.findByText('Today, 4:30 pm')).toBeOnTheScreen();
  expect(screen.queryByText('Ritesh Saxena')).toBeNull();
});

it('counts each open tab', async () => {
  await renderVisits();

  expect(await screen.findByText('Requested 2')).toBeOnTheScreen();
  expect(screen.getByText('Accepted 1')).toBeOnTheScreen();
});

it('lists cancelled visits under Closed', async () => {
  await renderVisits(createPage([buildVisit({ status: 'cancelled' })]));
  await pressOption('Closed');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('marks an open visit whose date has passed', async () => {
  await renderVisits(createPage([buildVisit({ scheduledAt: '2027-01-08T11:00:00Z' })]));

  expect(await screen.findByText('Date passed')).toBeOnTheScreen();
});

it('calls the visitor', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderVisits();
  await pressButton('Call Karan Malhotra');

  expect(openUrl).toHaveBeenCalledWith('tel:+919000000007');
});

it('offers a walk-in when the list is empty', async () => {
  await renderVisits(createPage([]));
  await screen.findByText('No visit requests');
  await pressButton('Add walk-in visit');

  expect(await screen.findByLabelText('Visitor name')).toBeOnTheScreen();
});

it('loads the list on a retry after a failure', async () => {
  const { api } = await renderVisits(failWithStatus(422));
  await screen.findByText('Could not load visits');
  api.stubRoutes({ 'GET /visits': OPEN_VISITS });
  await pressButton('Try again');

  expect(await screen.findByText('Karan Malhotra')).toBeOnTheScreen();
});

it('opens a visit of an unopened tab while offline', async () => {
  await renderVisits();
  await screen.findByText('Karan Malhotra');
  await setOnline(false);
  await pressOption('Accepted 1');
  await pressButton('Ritesh Saxena');

  expect(await screen.findByText('90000 00007')).toBeOnTheScreen();
});

it('opens an accepted visit of "All properties" while offline', async () => {
  const listVisits = ({ query }: RecordedRequest) =>
    createPage(OPEN_VISITS.items.filter(({ status }) => status === query.status));
  await renderApp({
    path: '/tenants/visits',
    selection: 'all',
    routes: { 'GET /visits': listVisits },
  });
  await pressOption('Accepted 1');
  await setOnline(false);
  await pressButton('Ritesh Saxena');

  expect(await screen.findByText('90000 00007')).toBeOnTheScreen();
});

it('keeps the reschedule sheet when a colleague accepts its visit', async () => {
  const { api, services } = await renderVisits(createPage([buildVisit()]));
  await pressButton('Reschedule');
  await pickDate('Date and time', '2027-01-10T11:00');

  api.stubRoutes({ 'GET /visits': createPage([buildVisit({ status: 'accepted' })]) });
  await emitChange(services, 'visits');
  await screen.findByText('Accepted 1', { includeHiddenElements: true });

  expect(screen.getByText('Tomorrow, 11:00 am')).toBeOnTheScreen();
});

it('names the property of each visit under All properties', async () => {
  const routes = { 'GET /visits': createPage([buildVisit()]) };
  await renderApp({ path: '/tenants/visits', selection: 'all', routes });

  expect(await screen.findByText('Maple House · From the marketplace')).toBeOnTheScreen();
});

it('opens the visits that the Dashboard tile counts, above the other requests', async () => {
  await renderApp({
    routes: {
      'GET /dashboard': buildDashboard({ todayVisitCount: 2 }),
      'GET /visits': OPEN_VISITS,
    },
  });
  await pressButton('Visits today: 2');

  expect(await screen.findByText('2 visits today')).toBeOnTheScreen();
  expect(screen.getByText('1 request for another day')).toBeOnTheScreen();
});

it('opens the requests that the Tenants tab counts', async () => {
  const dashboard = buildDashboard({ requestedVisitCount: 2 });
  await renderApp({
    path: '/tenants',
    routes: { 'GET /dashboard': dashboard, 'GET /visits': OPEN_VISITS },
  });
  await pressButton('Visits · 2 requests');

  expect(await screen.findByText('Requested 2')).toBeOnTheScreen();
});
