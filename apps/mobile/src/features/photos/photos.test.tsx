import { screen, waitFor } from '@testing-library/react-native';

import { createOutboxStorage } from '@/offline/outboxStorage';
import type { PhotoService } from '@/services/types';
import { dropConnection, failWithStatus, type RouteStubs } from '@/testing/fakeApi';
import { createFakePhotos, PICKED_PHOTO_ID } from '@/testing/fakePhotos';
import { createFakeServices } from '@/testing/fakeServices';
import { renderApp } from '@/testing/renderApp';
import { fillField, pressButton } from '@/testing/userActions';

const REFUSAL = failWithStatus(422, { reason: 'This file is not a photo.', fieldName: 'file' });

async function openTicketForm(routes: RouteStubs = {}, photoOverrides: Partial<PhotoService> = {}) {
  const services = createFakeServices({ photos: createFakePhotos(photoOverrides) });
  const app = await renderApp({ path: '/tickets/new', routes, services });
  await fillField('Title', 'Tap leaking');
  return app;
}

async function raiseTicketWithPhoto(routes: RouteStubs = {}) {
  const app = await openTicketForm(routes);
  await pressButton('Camera');
  await pressButton('Raise ticket');
  return app;
}

it('sends a ticket with the id of its uploaded photo', async () => {
  const { api } = await raiseTicketWithPhoto({ 'POST /photos': {} });

  await waitFor(() =>
    expect(api.getRequests('POST /tickets')).toMatchObject([
      { body: { photoId: PICKED_PHOTO_ID } },
    ]),
  );
});

it('keeps the ticket pending and unsent when the upload loses its connection', async () => {
  const { api, services } = await raiseTicketWithPhoto({ 'POST /photos': dropConnection });

  await waitFor(() =>
    expect(createOutboxStorage(services.keyValueStorage, 'user-1').readItems()).toMatchObject([
      { status: 'pending', lastError: { code: 'unreachable' } },
    ]),
  );
  expect(api.getRequests('POST /tickets')).toEqual([]);
});

it('reopens the draft with its input when the photo is refused', async () => {
  await raiseTicketWithPhoto({ 'POST /photos': REFUSAL });
  await pressButton('Review');
  await pressButton('Edit and resend');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Tap leaking');
  expect(screen.getByText('This file is not a photo.')).toBeOnTheScreen();
});

it('deletes the file of a discarded draft', async () => {
  const { services } = await raiseTicketWithPhoto({ 'POST /photos': REFUSAL });
  await pressButton('Review');
  await pressButton('Discard');
  await pressButton('Discard');

  expect(services.photos.deletePhoto).toHaveBeenCalledWith(PICKED_PHOTO_ID);
});

it('keeps the file of a queued ticket after a restart', async () => {
  const { services } = await raiseTicketWithPhoto();
  await screen.unmountAsync();
  const { api } = await renderApp({ services });
  await waitFor(() => expect(api.getRequests('POST /photos')).toHaveLength(1));

  expect(services.photos.deletePhoto).not.toHaveBeenCalled();
});

it('deletes the file of an abandoned form after a restart', async () => {
  const { services } = await openTicketForm();
  await pressButton('Camera');
  await screen.unmountAsync();
  await renderApp({ services });

  await waitFor(() => expect(services.photos.deletePhoto).toHaveBeenCalledWith(PICKED_PHOTO_ID));
});

it('restores the form and its photo when the app ended during the camera', async () => {
  const { services } = await openTicketForm(
    {},
    { pickPhoto: () => new Promise(() => undefined), recoverPhoto: async () => PICKED_PHOTO_ID },
  );
  await pressButton('Camera');
  await screen.unmountAsync();
  await renderApp({ services });

  expect(await screen.findByRole('button', { name: 'View photo' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tap leaking');
});

it('replaces the field with a settings link when the permission is denied', async () => {
  const { services } = await openTicketForm({}, { pickPhoto: async () => ({ status: 'denied' }) });
  await pressButton('Camera');
  await pressButton('Enable in settings');

  expect(screen.queryByText('Camera')).not.toBeOnTheScreen();
  expect(services.photos.openSettings).toHaveBeenCalled();
});

it('saves the form without the permission', async () => {
  const { api } = await openTicketForm({}, { isPermissionDenied: async () => true });
  await screen.findByText('Enable in settings');
  await pressButton('Raise ticket');

  expect(api.getRequests('POST /tickets')).toMatchObject([{ body: { photoId: null } }]);
});

it('clears downloaded photos when the session ends', async () => {
  const { services } = await renderApp({ routes: { 'GET /properties': failWithStatus(401) } });

  await waitFor(() => expect(services.photos.clearDownloads).toHaveBeenCalled());
});
