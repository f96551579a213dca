import { screen } from '@testing-library/react-native';

import { buildProperty } from '@/testing/fixtures/account';
import { renderApp } from '@/testing/renderApp';

const MANAGER_ENTRIES = ['Reports', 'Expenses', 'Properties'];
const ALL_ENTRIES = [...MANAGER_ENTRIES, 'Team', 'Import tenants', 'Edit property'];

it.each([
  ['owner', ALL_ENTRIES],
  ['head', ALL_ENTRIES],
  ['manager', MANAGER_ENTRIES],
  ['staff', []],
] as const)('lists the business entries of the %s role', async (role, expectedEntries) => {
  await renderApp({ path: '/more', properties: [buildProperty({ role })] });
  await screen.findByText('Settings');

  expect(ALL_ENTRIES.filter((title) => screen.queryByText(title))).toEqual(expectedEntries);
});
