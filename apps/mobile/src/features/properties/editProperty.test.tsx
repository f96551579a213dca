import type { PropertyResponse } from '@roostdesk/contracts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPage } from '@/testing/fakeApi';
import { buildProperty } from '@/testing/fixtures/account';
import { buildMembership, OWNER_MEMBERSHIP } from '@/testing/fixtures/memberships';
import { renderApp } from '@/testing/renderApp';
import { fillField, pressButton, selectOption } from '@/testing/userActions';

const UPDATE_ROUTE = 'PATCH /properties/property-1';
const TRANSFER_ROUTE = 'POST /properties/property-1/transfer-ownership';

async function renderEditProperty(overrides: Partial<PropertyResponse> = {}) {
  const property = buildProperty(overrides);
  const { api } = await renderApp({
    path: '/properties/edit',
    properties: [property],
    routes: {
      [UPDATE_ROUTE]: property,
      [TRANSFER_ROUTE]: property,
      'GET /memberships': createPage([OWNER_MEMBERSHIP, buildMembership()]),
    },
  });
  await screen.findByLabelText('Property name');
  return api;
}

async function saveProperty() {
  await pressButton('Save changes');
  await screen.findByText('Property saved');
}

async function transferOwnership() {
  await pressButton(/Transfer ownership/);
  await selectOption('New owner', /Meera Shah/);
  await pressButton('Make them the owner');
}

async function allowManagerExits() {
  fireEvent(screen.getByLabelText('Managers can complete exits'), 'valueChange', true);
}

it.each([
  [' MapleHouse@OKBank ', 'maplehouse@okbank'],
  ['', null],
])('saves the UPI ID "%s" as %s', async (text, expectedUpiId) => {
  const api = await renderEditProperty({ upiId: 'old@bank' });
  await fillField(/^UPI ID/, text);
  await saveProperty();

  expect(api.getRequests(UPDATE_ROUTE)[0]?.body).toMatchObject({ upiId: expectedUpiId });
});

it('sends only the edited fields, so that a change by a colleague survives', async () => {
  const api = await renderEditProperty({ upiId: 'old@bank' });
  await fillField('City', 'Mysuru');
  await saveProperty();

  expect(api.getRequests(UPDATE_ROUTE)[0]?.body).toEqual({ city: 'Mysuru' });
});

it('rejects a UPI ID without a bank', async () => {
  await renderEditProperty();
  await fillField(/^UPI ID/, '9000000001');
  await pressButton('Save changes');

  expect(await screen.findByText('Enter a UPI ID like name@bank')).toBeOnTheScreen();
});

it('lets the owner allow managers to complete exits', async () => {
  const api = await renderEditProperty();
  await allowManagerExits();
  await saveProperty();

  expect(api.getRequests(UPDATE_ROUTE)[0]?.body).toMatchObject({ managerCanCompleteExit: true });
});

it("hides the owner's settings from a head", async () => {
  await renderEditProperty({ role: 'head' });

  expect(screen.queryByText('Owner settings')).toBeNull();
});

it('transfers ownership to the chosen member', async () => {
  const api = await renderEditProperty();
  await transferOwnership();

  await screen.findByText('Ownership transferred');
  expect(api.getRequests(TRANSFER_ROUTE)[0]?.body).toEqual({ userId: 'user-2' });
});

it("omits the owner's unsaved setting after a transfer", async () => {
  const api = await renderEditProperty();
  await allowManagerExits();
  api.stubRoutes({ 'GET /properties': createPage([buildProperty({ role: 'head' })]) });
  await transferOwnership();
  await waitFor(() =>
    expect(screen.queryByText('Owner settings', { includeHiddenElements: true })).toBeNull(),
  );
  await saveProperty();

  expect(api.getRequests(UPDATE_ROUTE)[0]?.body).toEqual({});
});

it('explains why a property with a booking cannot be deleted', async () => {
  await renderEditProperty({ occupiedBedCount: 1 });

  expect(screen.getByText('Possible once its 1 booking has ended')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Delete property/ })).toBeNull();
});

it('offers to create a property after the only one is deleted', async () => {
  const api = await renderEditProperty({ occupiedBedCount: 0 });
  await pressButton('Delete property');
  api.stubRoutes({ 'DELETE /properties/property-1': {}, 'GET /properties': createPage([]) });
  await pressButton('Delete');

  expect(await screen.findByText('Create your first property')).toBeOnTheScreen();
});
