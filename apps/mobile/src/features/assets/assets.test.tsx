import type { AssetTaskEntry } from '@roostdesk/contracts';
import { screen } from '@testing-library/react-native';

import { tasks as hindiTasks } from '@/i18n/hi/tasks';
import { createPreferencesStore } from '@/session/preferencesStore';
import { createPage, failWithStatus } from '@/testing/fakeApi';
import { PICKED_PHOTO_ID } from '@/testing/fakePhotos';
import { createFakeServices } from '@/testing/fakeServices';
import { buildAsset } from '@/testing/fixtures/tickets';
import { renderApp, setOnline } from '@/testing/renderApp';
import { fillField, pressButton } from '@/testing/userActions';

async function saveAssetWithPhoto() {
  await fillField('Name', 'Lift 1');
  await pressButton('Gallery');
  await pressButton('Save asset');
}

it('prompts for the first asset', async () => {
  await renderApp({ path: '/operations/assets', routes: { 'GET /assets': createPage([]) } });

  expect(await screen.findByText('No assets yet')).toBeOnTheScreen();
});

it('opens a listed asset offline', async () => {
  const assets = [buildAsset({ purchaseDate: '2024-03-01' })];
  await renderApp({ path: '/operations/assets', routes: { 'GET /assets': createPage(assets) } });
  await screen.findByText('Lifts');
  await setOnline(false);
  await pressButton(/Lift 1/);

  expect(await screen.findByText('1 Mar 2024')).toBeOnTheScreen();
});

it('saves an asset with its uploaded photo', async () => {
  const { api } = await renderApp({
    path: '/assets/new',
    routes: { 'POST /photos': {}, 'POST /assets': buildAsset() },
  });
  await saveAssetWithPhoto();
  await screen.findByText('Lift 1 added');

  expect(api.getRequests('POST /assets')).toMatchObject([{ body: { photoId: PICKED_PHOTO_ID } }]);
});

it('keeps the input when the photo is refused', async () => {
  const refusal = failWithStatus(413, { reason: 'This photo is too large.', fieldName: 'file' });
  await renderApp({ path: '/assets/new', routes: { 'POST /photos': refusal } });
  await saveAssetWithPhoto();

  expect(await screen.findByText('This photo is too large.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lift 1');
});

describe('an edit', () => {
  function renderEditForm() {
    return renderApp({
      path: '/assets/asset-1/edit',
      routes: { 'GET /assets/asset-1': buildAsset({ photoId: 'photo-1' }) },
    });
  }

  it('sends only the edited fields', async () => {
    const { api } = await renderEditForm();
    await fillField('Name', 'Lift A');
    await pressButton('Save changes');

    expect(api.getRequests('PATCH /assets/asset-1')[0]?.body).toEqual({ name: 'Lift A' });
  });

  it('removes the photo', async () => {
    const { api } = await renderEditForm();
    await pressButton('Remove photo');
    await pressButton('Save changes');

    expect(api.getRequests('PATCH /assets/asset-1')[0]?.body).toEqual({ photoId: null });
  });
});

it('removes an asset after confirmation', async () => {
  await renderApp({
    path: '/assets/asset-1',
    routes: { 'GET /assets/asset-1': buildAsset(), 'DELETE /assets/asset-1': {} },
  });
  await pressButton('More actions');
  await pressButton(/Remove asset/);
  await screen.findByText('Remove Lift 1?');
  await pressButton('Remove asset');

  expect(await screen.findByText('Lift 1 removed')).toBeOnTheScreen();
});

it('translates a common task type in the history', async () => {
  const entry: AssetTaskEntry = {
    id: 'task-1',
    kind: 'task',
    title: 'Lift check',
    status: 'done',
    dueDate: '2027-01-03',
    occurredAt: '2027-01-03T05:00:00Z',
    userName: null,
  };
  const services = createFakeServices();
  createPreferencesStore(services.keyValueStorage).getState().selectLanguage('hi');

  await renderApp({
    services,
    path: '/assets/asset-1',
    routes: {
      'GET /assets/asset-1': buildAsset(),
      'GET /assets/asset-1/history': createPage([entry]),
    },
  });

  expect(await screen.findByText(hindiTasks.types.liftCheck)).toBeOnTheScreen();
});
