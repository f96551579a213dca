import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressOption, pressTab } from '@/testing/userActions';

import type { Account } from '../support/accounts';
import { listItems } from '../support/api';
import { getIndiaDate } from '../support/dates';
import { createStaffWithTask } from '../support/members';
import { createOwnerWithVisitRequest } from '../support/visits';
import { launchAppAs, pickDateInDialogs } from './support/app';
import { setNetworkConnected, waitForResponses } from './support/networking';

async function expectStoredItems(account: Account, path: string, expectedItems: object[]) {
  await waitFor(async () => expect(await listItems(account, path)).toMatchObject(expectedItems));
}

async function acceptAndRescheduleVisit(wallTime: string) {
  const { account } = await createOwnerWithVisitRequest();
  await launchAppAs(account);
  await pressTab('Tenants');
  await pressButton(/^Visits/);
  await pressButton('Accept');
  await pressOption('Accepted 1');
  await pressButton('Reschedule');
  await pickDateInDialogs('Date and time', wallTime);
  await pressButton('Save new time');
  return account;
}

it('reschedules an accepted visit to tomorrow at 11:00', async () => {
  const account = await acceptAndRescheduleVisit(`${getIndiaDate(1)}T11:00`);

  expect(await screen.findByRole('button', { name: /Tomorrow, 11:00 am/ })).toBeOnTheScreen();
  await expectStoredItems(account, '/visits', [
    { status: 'accepted', scheduledAt: `${getIndiaDate(1)}T05:30:00Z` },
  ]);
});

it('refuses to reschedule a visit to yesterday', async () => {
  await acceptAndRescheduleVisit(`${getIndiaDate(-1)}T11:00`);

  expect(await screen.findByText('Choose a time in the future')).toBeOnTheScreen();
});

it("creates tomorrow's task when a daily task is done with a photo", async () => {
  const { owner, account } = await createStaffWithTask({ recurrence: 'daily' });
  await launchAppAs(account);

  await pressButton('Start');
  await pressButton('Mark done');
  await pressButton('Camera');
  await screen.findByRole('button', { name: 'View photo' });
  await pressButton('Done');

  await expectStoredItems(owner, '/tasks', [
    { dueDate: getIndiaDate(1), status: 'scheduled' },
    { dueDate: getIndiaDate(), status: 'done', photoUrl: expect.any(String) },
  ]);
});

it('keeps a task and a ticket Pending offline, and saves them after reconnecting', async () => {
  const { owner, account } = await createStaffWithTask();
  await launchAppAs(account);
  await pressButton('Start');
  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
  await act(waitForResponses);
  await act(async () => setNetworkConnected(false));

  await pressButton('Mark done');
  await pressButton('Done');
  expect(await screen.findByRole('button', { name: /Room 101/ })).toHaveTextContent(/Pending/);
  await pressTab('My tickets');
  await pressButton('Raise ticket');
  await fillField('Title', 'Tap leaking');
  await pressButton('Raise ticket');
  expect(await screen.findByRole('button', { name: /Tap leaking/ })).toHaveTextContent(/Pending/);
  await act(async () => setNetworkConnected(true));

  await expectStoredItems(owner, '/tasks', [{ status: 'done' }]);
  await expectStoredItems(owner, '/tickets', [{ title: 'Tap leaking' }]);
  await waitFor(() =>
    expect(screen.queryAllByText('Pending', { includeHiddenElements: true })).toHaveLength(0),
  );
});
