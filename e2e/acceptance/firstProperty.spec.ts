import {
  callApi,
  createAccount,
  createOwnerWithProperty,
  expect,
  fillField,
  generateEmail,
  getButton,
  getVisibleText,
  openAppAs,
  pressButton,
  signInThroughApp,
  test,
} from '../support';

test('a new owner creates a property and a room, and sees 2 vacant beds', async ({ page }) => {
  await signInThroughApp(page, generateEmail(), 'Asha Kulkarni');
  await expect(getVisibleText(page, 'Create your first property')).toBeVisible();

  await pressButton(page, 'Get started');
  await fillField(page, 'Property name', 'Maple House');
  await fillField(page, 'City', 'Bengaluru');
  await pressButton(page, 'Create property');
  await pressButton(page, 'Add rooms');
  await fillField(page, 'Room number', '101');
  await fillField(page, 'Beds in the room', '2');
  await fillField(page, 'Rent per bed', '₹9,000');
  await pressButton(page, 'Save room');

  await expect(getVisibleText(page, '2 vacant beds')).toBeVisible();
});

test('an invite reaches a new account without a restart', async ({ page }) => {
  const { account: owner, propertyId } = await createOwnerWithProperty();
  const account = await createAccount();
  const firstFrame = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'));
  await openAppAs(page, account);
  await firstFrame;

  await callApi(owner, 'POST', '/memberships', {
    email: account.user.email,
    role: 'staff',
    propertyIds: [propertyId],
  });

  await expect(getButton(page, /Maple House/)).toBeVisible();
});
