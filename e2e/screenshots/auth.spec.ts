import { fillField, generateEmail, pressButton, signInThroughApi } from '../support';
import { defineScenes } from './support/scenes';

defineScenes([
  { name: 'sign-in' },
  {
    name: 'sign-in-code',
    steps: async ({ page, t }) => {
      await fillField(page, t('auth.email'), generateEmail());
      await pressButton(page, t('auth.sendCode'));
      await fillField(page, t('auth.code'), '4829');
    },
  },
  {
    name: 'sign-in-name',
    arrange: async () => ({ account: await signInThroughApi(generateEmail()) }),
  },
  { name: 'more', role: 'owner', path: '/more' },
]);
