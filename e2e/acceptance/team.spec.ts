import type { MembershipBatchResponse, Role } from '@roostdesk/contracts';

import {
  callApi,
  createAccount,
  createBooking,
  createOwnerWithProperty,
  createOwnerWithRoom,
  createProperty,
  expect,
  fillField,
  generateEmail,
  getButton,
  getDemoAccount,
  getDemoPropertyId,
  getVisibleText,
  listItems,
  listMail,
  openAppAs,
  pressButton,
  selectOption,
  signInThroughApp,
  test,
} from '../support';

async function createPropertyWithMember(role: Role) {
  const { account: owner, propertyId, bed } = await createOwnerWithRoom();
  const member = await createAccount({ name: 'Meera Shah' });
  const { items } = await callApi<MembershipBatchResponse>(owner, 'POST', '/memberships', {
    email: member.user.email,
    role,
    propertyIds: [propertyId],
  });
  return { owner, member, propertyId, bed, membershipPath: `/memberships/${items[0]?.id}` };
}

test('staff cannot open Payments, by tab or by link', async ({ page }) => {
  const propertyId = await getDemoPropertyId();

  await openAppAs(page, getDemoAccount('staff'), { propertyId, path: '/payments' });

  await expect(page).toHaveURL('/');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Payments' })).toHaveCount(0);
});

test('the server answers "forbidden" when staff ask for payments', async () => {
  await expect(callApi(getDemoAccount('staff'), 'GET', '/payments')).rejects.toThrow(
    /403.*"reason":"forbidden"/,
  );
});

test('an invited person gets a mail and signs in to the property picker', async ({ page }) => {
  const { account, propertyId } = await createOwnerWithProperty();
  const email = generateEmail();
  await openAppAs(page, account, { propertyId, path: '/more' });

  await pressButton(page, /^Team/);
  await pressButton(page, 'Invite');
  await fillField(page, 'E-mail', email);
  await selectOption(page, 'Role', 'Manager');
  await pressButton(page, 'Send invite');
  await expect(getVisibleText(page, 'Invited')).toBeVisible();
  await expect.poll(() => listMail(email)).toHaveLength(1);

  await openAppAs(page, null);
  await signInThroughApp(page, email, 'Kavya Rao');

  await expect(getVisibleText(page, 'Your properties')).toBeVisible();
  await expect(getButton(page, /Maple House/)).toBeVisible();
});

test('removing a member in the app ends their access', async ({ page }) => {
  const { owner, member, propertyId } = await createPropertyWithMember('staff');
  await openAppAs(page, owner, { propertyId, path: '/more/team' });

  await pressButton(page, /Meera Shah/);
  await pressButton(page, 'Remove from team');
  await pressButton(page, 'Remove');

  await expect(getVisibleText(page, 'Share the work')).toBeVisible();
  expect(await listItems(member, '/properties')).toEqual([]);
});

test('a manager who becomes staff loses the open tenant list', async ({ page }) => {
  const { owner, member, propertyId, bed, membershipPath } =
    await createPropertyWithMember('manager');
  await createBooking(owner, bed.id);
  await openAppAs(page, member, { propertyId, path: '/tenants' });
  await expect(getVisibleText(page, 'Aarav Sharma')).toBeVisible();

  await callApi(owner, 'PATCH', membershipPath, { role: 'staff' });

  await expect(page).toHaveURL('/');
  await expect(page.getByText('Aarav Sharma')).toHaveCount(0);
});

test('an owner who transfers a property loses its owner settings', async ({ page }) => {
  const { owner, member, propertyId } = await createPropertyWithMember('head');
  await openAppAs(page, owner, { propertyId, path: '/properties/edit' });

  await pressButton(page, /^Transfer ownership/);
  await selectOption(page, 'New owner', /^Meera Shah/);
  await pressButton(page, 'Make them the owner');

  await expect(getVisibleText(page, 'Owner settings')).toHaveCount(0);
  expect(await listItems(member, '/properties')).toMatchObject([{ role: 'owner' }]);
});

test('deleting the selected property leads to the picker', async ({ page }) => {
  const { account, propertyId } = await createOwnerWithRoom();
  await createProperty(account, { name: 'Cedar Court' });
  await openAppAs(page, account, { propertyId, path: '/more' });

  await pressButton(page, /^Edit property/);
  await pressButton(page, 'Delete property');
  await pressButton(page, 'Delete');

  await expect(getButton(page, /Cedar Court/)).toBeVisible();
  await expect(getButton(page, /Maple House/)).toHaveCount(0);
});

test('the selected property survives a restart', async ({ page }) => {
  await openAppAs(page, getDemoAccount('owner'));
  await pressButton(page, /Lakeview Hostel/);

  await page.reload();

  await expect(getButton(page, /Lakeview Hostel\. Switch property/)).toBeVisible();
});
