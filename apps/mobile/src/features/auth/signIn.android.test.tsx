import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderApp } from '@/testing/renderApp';
import { fillField, pressButton } from '@/testing/userActions';

it('returns from the code to the e-mail address on the back button', async () => {
  await renderApp({ session: null, routes: { 'POST /auth/code': {} } });
  await fillField('E-mail', 'asha@example.com');
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('asha@example.com');
});
