import { screen } from '@testing-library/react-native';

import { setTestClock } from '@/testing/clock';
import { createPage, failWithStatus, type RouteStubs } from '@/testing/fakeApi';
import { buildExpense } from '@/testing/fixtures/expenses';
import { renderApp } from '@/testing/renderApp';
import { fillField, pickDate, pressButton, selectOption } from '@/testing/userActions';

setTestClock('2027-01-09T04:00:00Z');

function renderExpenses(routes: RouteStubs = {}) {
  return renderApp({
    path: '/more/expenses',
    routes: {
      'GET /expenses': createPage([buildExpense()]),
      'GET /expenses/expense-1': buildExpense(),
      ...routes,
    },
  });
}

it('names the month that has no expenses', async () => {
  await renderExpenses({
    'GET /expenses': ({ query }) => createPage(query.month === '2026-12' ? [] : [buildExpense()]),
  });
  await pressButton('Previous month');

  expect(await screen.findByText('No expenses in December')).toBeOnTheScreen();
});

it('shows a failed load as a failure', async () => {
  await renderExpenses({ 'GET /expenses': failWithStatus(503) });

  expect(await screen.findByText('Could not load expenses')).toBeOnTheScreen();
});

it('adds an expense dated today', async () => {
  const { api } = await renderApp({ path: '/expenses/new' });
  await fillField('Amount', '₹18,000');
  await selectOption('Category', 'Salaries');
  await pressButton('Save expense');

  expect(api.getRequests('POST /expenses')[0]?.body).toEqual({
    propertyId: 'property-1',
    category: 'salaries',
    amount: '18000.00',
    spentOn: '2027-01-09',
    description: null,
  });
});

it('shows the month of an expense that is saved with an earlier date', async () => {
  await renderExpenses({ 'POST /expenses': { ...buildExpense(), spentOn: '2026-12-30' } });
  await pressButton('Add expense');
  await fillField('Amount', '1200');
  await selectOption('Category', 'Salaries');
  await pickDate('Date', '2026-12-30');

  await pressButton('Save expense');

  expect(await screen.findByText('December 2026')).toBeOnTheScreen();
});

it('requires a category', async () => {
  await renderApp({ path: '/expenses/new' });
  await pressButton('Save expense');

  expect(await screen.findByText('Choose one')).toBeOnTheScreen();
});

it('sends only the edited amount', async () => {
  const { api } = await renderExpenses();
  await pressButton(/Vegetables/);
  await fillField('Amount', '1250');
  await pressButton('Save changes');

  expect(api.getRequests('PATCH /expenses/expense-1')[0]?.body).toEqual({ amount: '1250.00' });
});

it('returns to the list after a confirmed deletion, even with unsaved edits', async () => {
  const { api } = await renderExpenses({ 'DELETE /expenses/expense-1': {} });
  await pressButton(/Vegetables/);
  await fillField('Amount', '1');
  api.stubRoutes({ 'GET /expenses': createPage([]) });
  await pressButton('Delete expense');
  await pressButton('Delete');

  expect(await screen.findByText('No expenses in January')).toBeOnTheScreen();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
