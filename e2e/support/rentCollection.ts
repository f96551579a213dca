import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import type { DueResponse, PaymentResponse } from '@roostdesk/contracts';

import { callApi, listItems } from './api';
import { getIndiaDate } from './dates';
import { createBooking, createOwnerWithProperty, createOwnerWithRoom, createRoom } from './records';
import { pressButton } from './userActions';

/** A booking whose advance is paid and whose rent of 9,000 is not, in a property with a UPI ID. */
export async function createTenantWithRentDue(tenantName = 'Aarav Sharma') {
  const { account, propertyId, bed } = await createOwnerWithRoom();
  await callApi(account, 'PATCH', `/properties/${propertyId}`, { upiId: 'maple.house@example' });
  const booking = await createBooking(account, bed.id, { tenantName });
  const dues = await listItems<DueResponse>(account, `/dues?bookingId=${booking.id}`);
  const payment = await callApi<PaymentResponse>(account, 'POST', '/payments', {
    dueId: dues.find(({ kind }) => kind === 'advance')?.id,
    amount: '9000.00',
    mode: 'upi',
    paidOn: getIndiaDate(),
    reference: '402918273645',
  });
  return { account, propertyId, payment, path: `/bookings/${booking.id}` };
}

/** An active booking whose advance of 9,000 and rent are paid. */
export async function createPaidStay() {
  const owner = await createOwnerWithRoom();
  const booking = await createBooking(owner.account, owner.bed.id);
  await callApi(owner.account, 'POST', `/bookings/${booking.id}/check-in`);
  const dues = await listItems<DueResponse>(owner.account, `/dues?bookingId=${booking.id}`);
  const payments = dues.map((due) => ({
    dueId: due.id,
    amount: due.balance,
    mode: 'cash',
    paidOn: getIndiaDate(),
  }));
  await callApi(owner.account, 'POST', '/payments/batch', { payments });
  return { ...owner, booking };
}

/** A room with three checked-in tenants. `path` is its meter reading form. */
export async function createOccupiedRoom() {
  const { account, propertyId } = await createOwnerWithProperty();
  const room = await createRoom(account, propertyId, { sharing: 3 });
  const tenantNames = ['Aarav Sharma', 'Kabir Singh', 'Imran Khan'];
  for (const [index, bed] of room.beds.entries()) {
    await createBooking(account, bed.id, {
      tenantName: tenantNames[index],
      checkInDate: getIndiaDate(-1),
    });
  }
  return {
    account,
    propertyId,
    path: `/meter-readings/new?propertyId=${propertyId}&roomId=${room.id}`,
  };
}

/** Presses a button that shares a PDF, and returns the HTML that the preview downloads for it. */
export async function readSharedHtml(page: Page, buttonName: string): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return readFile(await download.path(), 'utf8');
}
