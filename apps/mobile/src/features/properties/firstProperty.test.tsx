import { screen } from '@testing-library/react-native';

import { emitChange } from '@/testing/emitChange';
import { createPage } from '@/testing/fakeApi';
import { buildProperty } from '@/testing/fixtures/account';
import { renderApp } from '@/testing/renderApp';
import { fillField, pressButton } from '@/testing/userActions';

async function renderNewAccount() {
  const { api, services } = await renderApp({ properties: [] });
  await screen.findByText('Create your first property');

  async function receiveInvite() {
    api.stubRoutes({ 'GET /properties': createPage([buildProperty({ role: 'staff' })]) });
    await emitChange(services, 'properties');
  }
  return { api, receiveInvite };
}

it('opens the Dashboard of the created property', async () => {
  const { api } = await renderNewAccount();
  await pressButton('Get started');
  await fillField('Property name', 'Maple House');
  await fillField('City', 'Bengaluru');
  api.stubRoutes({
    'POST /properties': buildProperty(),
    'GET /properties': createPage([buildProperty()]),
  });

  await pressButton('Create property');

  expect(await screen.findByLabelText(/Asha, Maple House. Switch property/)).toBeOnTheScreen();
});

it('shows the property of an invite as it arrives', async () => {
  const { receiveInvite } = await renderNewAccount();

  await receiveInvite();

  expect(await screen.findByRole('button', { name: /Maple House/ })).toBeOnTheScreen();
});

it('keeps the form when an invite arrives', async () => {
  const { receiveInvite } = await renderNewAccount();
  await pressButton('Get started');
  await fillField('Property name', 'Cedar Court');

  await receiveInvite();
  await screen.findByText('Maple House', { includeHiddenElements: true });

  expect(screen.getByLabelText('Property name')).toHaveDisplayValue('Cedar Court');
});
