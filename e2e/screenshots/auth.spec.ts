import {
  callApi,
  createAccount,
  fillField,
  generateEmail,
  pressButton,
  signInThroughApi,
} from '../support';
import { defineScenes, type StepContext } from './support/scenes';

async function enterCode({ page, t }: StepContext, code: string) {
  await fillField(page, t('auth.email'), generateEmail());
  await pressButton(page, t('auth.sendCode'));
  await fillField(page, t('auth.code'), code);
}

async function createRevokedSession() {
  const account = await createAccount();
  await callApi(account, 'POST', '/auth/logout');
  return { account };
}

defineScenes([
  { name: 'sign-in' },
  { name: 'sign-in-expired', arrange: createRevokedSession },
  { name: 'sign-in-code', steps: (context) => enterCode(context, '4829') },
  {
    name: 'sign-in-code-wrong',
    steps: async (context) => {
      await enterCode(context, '000000');
      await context.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'sign-in-name',
    arrange: async () => ({ account: await signInThroughApi(generateEmail()) }),
  },
]);
