import type { Role } from '@roostdesk/contracts';
import { screen } from '@testing-library/react-native';

import { buildProperty } from '@/testing/fixtures/account';
import { renderApp } from '@/testing/renderApp';

import { routeContext } from './routeContext';

const STAFF_PATHS = [
  '',
  '/more',
  '/more/settings',
  '/my-tasks',
  '/my-tickets',
  '/notifications',
  '/properties',
  '/properties/new',
  '/tasks/record-1',
  '/tickets/new',
  '/tickets/record-1',
];

/** Read from the route files, so that a new route must be guarded or listed in STAFF_PATHS. */
const MANAGER_PATHS = routeContext
  .keys()
  .filter((file) => file.startsWith('./(account)') && !/_layout|unsent-changes/.test(file))
  .map((file) => file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '').replace('[id]', 'record-1'))
  .filter((path) => !STAFF_PATHS.includes(path));

async function expectRedirectToHome(role: Role, path: string) {
  await renderApp({ path, properties: [buildProperty({ role })] });

  expect(await screen.findByLabelText(/^Good \w+, Asha/)).toBeOnTheScreen();
}

it.each(MANAGER_PATHS)('redirects staff from a link to %s', (path) =>
  expectRedirectToHome('staff', path),
);

it.each(['/more/team', '/team/invite', '/team/record-1', '/properties/edit', '/imports/new'])(
  'redirects a manager from a link to %s',
  (path) => expectRedirectToHome('manager', path),
);
