import {
  fillField,
  getDemoAccount,
  getDemoPropertyId,
  getFirstItemId,
  pressButton,
} from '../support';
import { defineScenes, type Scene } from './support/scenes';

const SEARCH = { role: 'owner', path: '/search' } as const;

function enterText(text: string): NonNullable<Scene['steps']> {
  return async ({ page, t }) => {
    await fillField(page, t('search.inputLabel'), text);
    await page.getByText(t('search.promptTitle')).waitFor({ state: 'hidden' });
  };
}

defineScenes([
  { name: 'search', ...SEARCH },
  { name: 'search-people', ...SEARCH, steps: enterText('ro') },
  { name: 'search-rooms', ...SEARCH, property: 'all', steps: enterText('101') },
  { name: 'search-work', ...SEARCH, steps: enterText('lift') },
  { name: 'search-no-match', ...SEARCH, steps: enterText('zebra') },
  {
    name: 'search-offline',
    role: 'owner',
    path: '/tenants',
    offline: true,
    steps: async (context) => {
      await pressButton(context.page, context.t('common.search'));
      await enterText('ro')(context);
    },
  },
  { name: 'search-failed', ...SEARCH, failing: '/search', steps: enterText('ro') },
  {
    name: 'room-detail',
    arrange: async () => {
      const account = getDemoAccount('manager');
      const roomId = await getFirstItemId(account, '/rooms');
      return { account, propertyId: await getDemoPropertyId(), path: `/rooms/${roomId}` };
    },
  },
]);
