import {
  expect,
  fillField,
  generateEmail,
  getVisibleText,
  pressButton,
  signInThroughApp,
  test,
} from '../support';

test('a new owner creates a property and a room, and sees 2 vacant beds', async ({ page }) => {
  await signInThroughApp(page, generateEmail(), 'Asha Kulkarni');
  await expect(getVisibleText(page, 'Create your first property')).toBeVisible();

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
