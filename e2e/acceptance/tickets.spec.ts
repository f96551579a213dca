import type { CommentResponse, TicketResponse } from '@roostdesk/contracts';

import {
  createOwnerWithProperty,
  createOwnerWithRoom,
  expect,
  fillField,
  getButton,
  getVisibleText,
  listItems,
  listPartnerRequests,
  openAppAs,
  pressButton,
  pressOption,
  selectOption,
  sendTicketReply,
  stallApiRequests,
  test,
} from '../support';
import { addPhoto, PHOTO_CONTENT } from '../support/photos';
import { createAsset, createTicket } from '../support/tickets';

const path = '/operations/tickets';

test('check 11: resolving a reactive ticket updates its asset', async ({ page }) => {
  const { account, propertyId } = await createOwnerWithProperty();
  await createAsset(account, propertyId);
  await openAppAs(page, account, { propertyId, path });

  await pressOption(page, 'Reactive maintenance');
  await pressButton(page, 'Raise ticket');
  await fillField(page, 'Title', 'Stops between floors');
  await selectOption(page, 'Asset', 'Lift 1');
  await pressButton(page, 'Raise ticket');
  await pressButton(page, /Stops between floors/);
  await pressButton(page, 'Resolve');
  await selectOption(page, 'Condition of Lift 1', 'Out of service');
  await pressButton(page, 'Resolve ticket');
  await expect(getVisibleText(page, /^Asha resolved this/)).toBeVisible();
  await pressButton(page, 'Asset: Lift 1');

  await expect(getButton(page, /Stops between floors.*Resolved/)).toBeVisible();
  // The asset's own badge, and the condition change in its history.
  await expect(getVisibleText(page, 'Out of service')).toHaveCount(2);
});

test('a ticket raised offline is sent with its photo and comment after a reload', async ({
  page,
  context,
}) => {
  const { account, propertyId } = await createOwnerWithProperty();
  await openAppAs(page, account, { propertyId, path });
  await expect(getVisibleText(page, 'No open tickets')).toBeVisible();
  await context.setOffline(true);

  await pressButton(page, 'Raise ticket');
  await fillField(page, 'Title', 'Tap leaking');
  await addPhoto(page);
  await pressButton(page, 'Raise ticket');
  await pressButton(page, /Tap leaking.*Pending/);
  await fillField(page, 'Write a comment', 'Plumber called');
  await pressButton(page, 'Send comment');
  await stallApiRequests(page, '/photos');
  await context.setOffline(false);
  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/unsent-changes');

  await expect(getVisibleText(page, 'Everything is saved')).toBeVisible();
  const tickets = await listItems<TicketResponse>(account, '/tickets');
  expect(tickets).toMatchObject([{ title: 'Tap leaking', photoUrl: expect.any(String) }]);
  const comments = await listItems<CommentResponse>(account, `/tickets/${tickets[0]?.id}/comments`);
  expect(comments).toMatchObject([{ body: 'Plumber called' }]);
});

test('a saved photo opens full screen', async ({ page }) => {
  const { account, propertyId } = await createOwnerWithProperty();
  await openAppAs(page, account, { propertyId, path: '/operations/assets' });

  await pressButton(page, 'Add asset');
  await fillField(page, 'Name', 'Water pump');
  await addPhoto(page);
  await pressButton(page, 'Save asset');
  await pressButton(page, /Water pump.*Good/);
  await pressButton(page, 'View photo');

  await expect(page.getByRole('dialog').locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
});

const REFUSED_FILES = [
  { name: 'a text file', content: Buffer.from('Rent list'), reason: /is not a photo/ },
  { name: 'a truncated image', content: PHOTO_CONTENT.subarray(0, 2000), reason: /incomplete/ },
  {
    name: 'an oversized image',
    content: Buffer.concat([PHOTO_CONTENT], 11 * 1024 * 1024),
    reason: /too large.*10 MB/,
  },
];

for (const { name, content, reason } of REFUSED_FILES) {
  test(`${name} is refused, and its draft reopens with the input`, async ({ page }) => {
    const { account, propertyId } = await createOwnerWithProperty();
    await openAppAs(page, account, { propertyId, path });
    await pressButton(page, 'Raise ticket');
    await fillField(page, 'Title', 'Tap leaking');
    await addPhoto(page, content);
    await pressButton(page, 'Raise ticket');

    await pressButton(page, 'Review');
    await pressButton(page, 'Edit and resend');
    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Tap leaking');
    await expect(getVisibleText(page, reason)).toBeVisible();

    await pressButton(page, 'Remove photo');
    await addPhoto(page);
    await pressButton(page, 'Resend');
    await expect(getVisibleText(page, 'Everything is saved')).toBeVisible();
  });
}

test('a marketplace ticket shows the reply and its status', async ({ page }) => {
  const { account, propertyId } = await createOwnerWithProperty();
  const ticket = await createTicket(account, propertyId, { kind: 'to_marketplace' });
  await expect.poll(() => listPartnerRequests(propertyId)).toHaveLength(1);

  await sendTicketReply({ ticketId: ticket.id, status: 'resolved', message: 'Listing updated' });
  await openAppAs(page, account, { propertyId, path: `/tickets/${ticket.id}` });

  await expect(getVisibleText(page, 'Listing updated')).toBeVisible();
  await expect(getVisibleText(page, 'Resolved')).toBeVisible();
});

test('the Dashboard tile counts the tickets that it opens', async ({ page }) => {
  const { account, propertyId } = await createOwnerWithRoom();
  for (const kind of ['tenant', 'to_marketplace', 'reactive'] as const) {
    await createTicket(account, propertyId, { kind });
  }
  await openAppAs(page, account, { propertyId });

  await pressButton(page, 'Open tickets: 3');

  await expect(getButton(page, /Tap leaking/)).toHaveCount(3);
});
