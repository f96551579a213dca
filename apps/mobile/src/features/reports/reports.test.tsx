import { screen } from '@testing-library/react-native';

import { setTestClock } from '@/testing/clock';
import { failWithStatus, type RouteStubs } from '@/testing/fakeApi';
import { buildMonthReport, buildOverviewReport } from '@/testing/fixtures/reports';
import { renderApp } from '@/testing/renderApp';
import { pressButton, pressOption } from '@/testing/userActions';

setTestClock('2027-01-09T04:00:00Z');

async function renderReports(routes: RouteStubs = {}) {
  const app = await renderApp({
    path: '/more/reports',
    routes: {
      'GET /reports/overview': buildOverviewReport(),
      'GET /reports/month': buildMonthReport(),
      ...routes,
    },
  });
  await screen.findByText(/Income less expenses|Could not load this month/);
  return app;
}

it('shows the exact figures of a pressed bar', async () => {
  await renderReports();
  await pressOption(/^December/);

  expect(screen.getByText('December: ₹18,000 paid, ₹0 unpaid')).toBeOnTheScreen();
});

it('labels each overdue bar with its amount', async () => {
  await renderReports();

  expect(await screen.findByLabelText('Over 60 days: ₹500')).toBeOnTheScreen();
});

it('shows expenses above income as a loss', async () => {
  await renderReports();

  expect(await screen.findByLabelText('Loss: ₹1,800')).toBeOnTheScreen();
});

it('shows converted visits as a share of the closed ones', async () => {
  await renderReports();

  expect(await screen.findByText('33%')).toBeOnTheScreen();
});

it('loads collections for the chosen day or month', async () => {
  const { api } = await renderReports();
  await pressButton('Previous day');
  await pressOption('Month');

  expect(api.getRequests('GET /reports/collections').map(({ query }) => query)).toMatchObject([
    { startDate: '2027-01-09', endDate: '2027-01-09' },
    { startDate: '2027-01-08', endDate: '2027-01-08' },
    { startDate: '2027-01-01', endDate: '2027-01-31' },
  ]);
});

it('keeps the other reports when the month fails to load', async () => {
  await renderReports({ 'GET /reports/month': failWithStatus(503) });

  expect(await screen.findByText('Could not load this month')).toBeOnTheScreen();
  expect(screen.getByText('Dues by month')).toBeOnTheScreen();
});
