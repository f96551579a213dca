import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { setTestClock } from '@/testing/clock';
import { dropConnection, type RouteStubs } from '@/testing/fakeApi';
import { renderApp } from '@/testing/renderApp';
import { pressButton, pressOption, selectOption } from '@/testing/userActions';

setTestClock('2027-03-31T04:00:00Z');

const bytes = new Uint8Array([80, 75]);

async function openExportSheet(routes: RouteStubs) {
  const app = await renderApp({ path: '/more/reports', routes });
  await pressButton('Export to Excel');
  return app;
}

it('shares this month’s payments by default', async () => {
  const { services } = await openExportSheet({ 'GET /exports/payments': bytes.buffer });
  await pressButton('Share the file');

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'payments-2027-03.xlsx', bytes }),
    ),
  );
});

it('requests April to March for a financial year', async () => {
  const { api } = await openExportSheet({ 'GET /exports/dues': bytes.buffer });
  await pressOption('Dues');
  await selectOption('Period', 'Financial year 2026–27');
  await pressButton('Share the file');

  await waitFor(() =>
    expect(api.getRequests('GET /exports/dues')).toMatchObject([
      { query: { propertyId: 'property-1', fromMonth: '2026-04', toMonth: '2027-03' } },
    ]),
  );
});

it('stays open with the reason when the download fails', async () => {
  await openExportSheet({ 'GET /exports/payments': dropConnection });
  await pressButton('Share the file');

  expect(await screen.findByText(/Could not reach the server/)).toBeOnTheScreen();
});

it('shows the reason of a refusal whose body arrives as bytes', async () => {
  const reason = 'Choose fewer months or one property.';
  const response = {
    status: 422,
    headers: { 'content-type': 'application/json' },
    data: Uint8Array.from(new TextEncoder().encode(JSON.stringify({ code: 'stubbed', reason })))
      .buffer,
  };
  const refusal = Object.assign(new AxiosError(), { response });
  await openExportSheet({ 'GET /exports/payments': () => Promise.reject(refusal) });
  await pressButton('Share the file');

  expect(await screen.findByText(reason)).toBeOnTheScreen();
});
