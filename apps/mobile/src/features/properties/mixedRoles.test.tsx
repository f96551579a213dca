import { screen } from '@testing-library/react-native';

import { createPage, type RouteStubs } from '@/testing/fakeApi';
import { buildProperty } from '@/testing/fixtures/account';
import { buildTask } from '@/testing/fixtures/tasks';
import { renderApp } from '@/testing/renderApp';
import { pressButton } from '@/testing/userActions';

const PROPERTIES = [
  buildProperty({ vacantBedCount: 2, openTaskCount: 3 }),
  buildProperty({
    id: 'property-2',
    name: 'Cedar Court',
    role: 'staff',
    vacantBedCount: 4,
    openTaskCount: 5,
  }),
];

function renderPortfolio(path: string, routes: RouteStubs = {}) {
  return renderApp({ path, routes, properties: PROPERTIES, selection: 'all' });
}

describe('"All properties" leaves out a property where the user is staff', () => {
  it('in the totals of the picker', async () => {
    await renderPortfolio('/properties');

    expect(await screen.findByText('2 free beds · 3 open tasks')).toBeOnTheScreen();
  });

  it('in the list of tasks', async () => {
    const staffTask = buildTask({ id: 'task-2', propertyId: 'property-2', roomNumber: '202' });
    await renderPortfolio('/operations/housekeeping', {
      'GET /tasks': createPage([buildTask(), staffTask]),
    });
    await pressButton('Show list');
    await screen.findByText('Room 101 · Cleaning');

    expect(screen.queryByText('Room 202 · Cleaning')).toBeNull();
  });

  it('in the choice of a property for a new ticket', async () => {
    await renderPortfolio('/tickets/new');
    await screen.findByText('Maple House');

    expect(screen.queryByText('Cedar Court')).toBeNull();
  });
});
