import type { CommentResponse, TicketResponse } from '@roostdesk/contracts';

import {
  createOwnerWithProperty,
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
import { addPhoto } from '../support/photos';
import { createAsset, createTicket } from '../support/tickets';

const path = '/operations/tickets';

test('resolving a reactive ticket updates its asset', async ({ page }) => {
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

test('a marketplace ticket shows the reply and its status', async ({ page }) => {
  const { account, propertyId } = await createOwnerWithProperty();
  const ticket = await createTicket(account, propertyId, { kind: 'to_marketplace' });
  await expect.poll(() => listPartnerRequests(propertyId)).toHaveLength(1);

  await sendTicketReply({ ticketId: ticket.id, status: 'resolved', message: 'Listing updated' });
  await openAppAs(page, account, { propertyId, path: `/tickets/${ticket.id}` });

  await expect(getVisibleText(page, 'Listing updated')).toBeVisible();
  await expect(getVisibleText(page, 'Resolved')).toBeVisible();
});
