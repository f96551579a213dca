import { fireEvent, screen } from '@testing-library/react-native';

import { createPage, failWithStatus, type RouteStubs } from '@/testing/fakeApi';
import { buildProperty } from '@/testing/fixtures/account';
import { buildMembership, OWNER_MEMBERSHIP } from '@/testing/fixtures/memberships';
import { renderApp } from '@/testing/renderApp';
import { fillField, pressButton, selectOption } from '@/testing/userActions';

const PROPERTIES = [buildProperty(), buildProperty({ id: 'property-2', name: 'Cedar Court' })];
const MEMBERSHIPS = [
  OWNER_MEMBERSHIP,
  buildMembership(),
  buildMembership({
    id: 'membership-3',
    propertyId: 'property-2',
    propertyName: 'Cedar Court',
    role: 'staff',
  }),
  buildMembership({
    id: 'invite-1',
    userId: null,
    userName: null,
    inviteEmail: 'farah@example.com',
    status: 'invited',
  }),
];

function renderTeam(path: string, routes: RouteStubs = {}, selection = 'property-1') {
  return renderApp({
    path,
    selection,
    properties: PROPERTIES,
    routes: { 'GET /memberships': createPage(MEMBERSHIPS), ...routes },
  });
}

describe('the team list', () => {
  it('shows a person once, with each property and any other role', async () => {
    await renderTeam('/more/team');

    expect(await screen.findByRole('button', { name: /Meera Shah/ })).toHaveTextContent(
      /Maple House · Cedar Court \(Staff\)/,
    );
  });

  it('marks a person who has not signed in', async () => {
    await renderTeam('/more/team');

    expect(await screen.findByRole('button', { name: /farah@/ })).toHaveTextContent(/Invited/);
  });

  it('prompts for an invite when the owner is alone', async () => {
    await renderTeam('/more/team', { 'GET /memberships': createPage([OWNER_MEMBERSHIP]) });

    expect(await screen.findByText('Share the work')).toBeOnTheScreen();
  });

  it('reports a failed load', async () => {
    await renderTeam('/more/team', { 'GET /memberships': failWithStatus(500) });

    expect(await screen.findByText('Could not load your team')).toBeOnTheScreen();
  });
});

describe('the invite form', () => {
  it('sends the normalized address, the role and the chosen properties', async () => {
    const { api } = await renderTeam('/team/invite', { 'POST /memberships': { items: [] } });
    await fillField('E-mail', ' Kavya@Example.com ');
    await selectOption('Role', 'Manager');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Cedar Court' }));
    await pressButton('Send invite');

    await screen.findByText('Invite sent to kavya@example.com');
    expect(api.getRequests('POST /memberships')[0]?.body).toEqual({
      email: 'kavya@example.com',
      role: 'manager',
      propertyIds: ['property-1', 'property-2'],
    });
  });

  it('preselects the only property under "All properties"', async () => {
    await renderApp({ path: '/team/invite', selection: 'all' });

    expect(await screen.findByRole('checkbox', { name: 'Maple House' })).toBeChecked();
  });

  it('requires a property', async () => {
    await renderTeam('/team/invite', {}, 'all');
    await fillField('E-mail', 'kavya@example.com');
    await pressButton('Send invite');

    expect(await screen.findByText('Choose at least one property')).toBeOnTheScreen();
  });

  it('keeps the address when the person is already a member', async () => {
    const reason = 'This person is already on the team of Maple House';
    await renderTeam('/team/invite', {
      'POST /memberships': failWithStatus(422, { reason, fieldName: 'email' }),
    });
    await fillField('E-mail', 'meera@example.com');
    await pressButton('Send invite');

    await screen.findByText(reason);
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('meera@example.com');
  });
});

describe('a member', () => {
  it('gets a new role in one property', async () => {
    const route = 'PATCH /memberships/membership-3';
    const { api } = await renderTeam('/team/membership-2', { [route]: buildMembership() });
    await pressButton(/Cedar Court/);
    await selectOption('Role', 'Head');
    await pressButton('Save changes');

    await screen.findByText('Role saved');
    expect(api.getRequests(route)[0]?.body).toEqual({ role: 'head' });
  });

  it('is removed from every property that the confirmation names', async () => {
    const route = 'DELETE /memberships/membership-2';
    const { api } = await renderTeam('/team/membership-2', { [route]: {} });
    await pressButton('Remove from team');
    await screen.findByText(/Access to Maple House, Cedar Court ends at once/);
    await pressButton('Remove');

    await screen.findByText('Meera Shah was removed');
    expect(api.getRequests(route)[0]?.query).toEqual({ scope: 'all' });
  });

  it('stays on screen after leaving one of two properties', async () => {
    const { api } = await renderTeam('/team/membership-2');
    await pressButton(/Maple House/);
    await pressButton('Remove from this property');
    api.stubRoutes({
      'DELETE /memberships/membership-2': {},
      'GET /memberships': createPage(MEMBERSHIPS.filter(({ id }) => id !== 'membership-2')),
    });
    await pressButton('Remove');

    expect(await screen.findByRole('button', { name: 'Add to a property' })).toBeOnTheScreen();
  });

  it('is added to another property', async () => {
    const { api } = await renderTeam('/team/invite-1', { 'POST /memberships': { items: [] } });
    await pressButton('Add to a property');
    await pressButton('Save');

    await screen.findByText('farah@example.com was added');
    expect(api.getRequests('POST /memberships')[0]?.body).toEqual({
      email: 'farah@example.com',
      role: 'manager',
      propertyIds: ['property-2'],
    });
  });

  it('is sent the invite again', async () => {
    await renderTeam('/team/invite-1', { 'POST /memberships/invite-1/resend-invite': {} });
    await pressButton('Resend invite');

    expect(await screen.findByText('Invite sent to farah@example.com')).toBeOnTheScreen();
  });

  it('cannot be removed from a property that they own', async () => {
    await renderTeam('/team/membership-1');
    await screen.findByText('Asha Kulkarni');

    expect(screen.queryByText('Remove from team')).toBeNull();
  });
});
