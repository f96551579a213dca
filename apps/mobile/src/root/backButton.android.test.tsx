import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createPage } from '@/testing/fakeApi';
import { renderApp } from '@/testing/renderApp';
import { fillField, pressButton, pressTab } from '@/testing/userActions';

async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function openMoreTab() {
  await renderApp();
  await pressTab('More');
}

it('returns from another tab to Home', async () => {
  await openMoreTab();

  await pressAndroidBack();

  expect(screen.getByRole('tab', { name: /Home/ })).toBeSelected();
});

it('closes a sheet and stays on its screen', async () => {
  await openMoreTab();
  await pressButton(/Asha Kulkarni/);

  await pressAndroidBack();

  expect(screen.queryByLabelText('Your name')).toBeNull();
  expect(screen.getByRole('tab', { name: /More/ })).toBeSelected();
});

it('closes only the upper of two sheets', async () => {
  await openMoreTab();
  await pressButton(/Asha Kulkarni/);
  await fillField('Your name', 'Asha K');
  await pressAndroidBack();
  await screen.findByText('Discard your changes?');

  await pressAndroidBack();

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Asha K');
});

it('asks before leaving a form with unsaved input', async () => {
  await renderApp({ path: '/more/expenses', routes: { 'GET /expenses': createPage([]) } });
  await pressButton('Add expense');
  await fillField('Amount', '500');

  await pressAndroidBack();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
