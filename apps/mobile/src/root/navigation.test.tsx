import { act, screen } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';

import { buildProperty } from '@/testing/fixtures/account';
import { renderApp } from '@/testing/renderApp';
import { fillField, pressButton, pressTab } from '@/testing/userActions';
import { openTab } from '@/utils/navigation';

async function openLink(href: Href) {
  await act(async () => router.navigate(href));
}

async function expectOnlyTab(name: RegExp) {
  expect(await screen.findByRole('tab', { name, selected: true })).toBeOnTheScreen();
  expect(router.canDismiss()).toBe(false);
}

it('replaces a module list that a link opened with the pressed tab', async () => {
  await renderApp({ path: '/operations/rooms' });

  await pressTab('Payments');

  await expectOnlyTab(/Payments/);
});

it('closes a form and the module list under it to open a tab', async () => {
  await renderApp({ path: '/more' });
  await pressButton(/Expenses/);
  await openLink('/expenses/new');

  await act(async () => openTab('/tenants'));

  await expectOnlyTab(/Tenants/);
});

it('opens Home from a saved form', async () => {
  await renderApp({ path: '/more', routes: { 'POST /properties': buildProperty() } });
  await screen.findByText('Business');
  await openLink('/properties/new');
  await fillField('Property name', 'Maple House');
  await fillField('City', 'Pune');

  await pressButton('Create property');

  await expectOnlyTab(/Home/);
});

it('hides a sheet while a link covers its screen', async () => {
  await renderApp({ path: '/more' });
  await pressButton(/Asha Kulkarni/);

  await openLink('/expenses/new');

  expect(screen.queryByLabelText('Your name')).toBeNull();
  expect(screen.getByLabelText('Amount')).toBeOnTheScreen();
});

it('shows a hidden sheet again with its input', async () => {
  await renderApp({ path: '/more' });
  await pressButton(/Asha Kulkarni/);
  await fillField('Your name', 'Asha K');
  await openLink('/expenses/new');

  await pressButton('Back');

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Asha K');
});

it('cancels a confirmation when a link opens another screen', async () => {
  await renderApp({ path: '/more/settings' });
  await pressButton('Sign out');
  await screen.findByText('Sign out?');

  await openLink('/expenses/new');

  expect(screen.queryByText('Sign out?')).toBeNull();
});
