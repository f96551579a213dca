import { screen } from '@testing-library/react-native';

import { renderApp } from '@/testing/renderApp';
import { dispatchEvent, pressOption } from '@/testing/userActions';

it('lets VoiceOver choose an option in a sheet', async () => {
  await renderApp({ path: '/expenses/new' });
  await dispatchEvent(
    await screen.findByRole('button', { name: /^Category: / }),
    'accessibilityTap',
  );

  await pressOption('Salaries');

  expect(screen.getByRole('button', { name: 'Category: Salaries' })).toBeOnTheScreen();
});
