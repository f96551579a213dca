import type { Role, TaskCreate, TaskResponse } from '@roostdesk/contracts';

import { type Account, createAccount } from './accounts';
import { callApi } from './api';
import { getIndiaDate } from './dates';
import { createOwnerWithRoom } from './records';

export async function addMember(owner: Account, propertyId: string, role: Role): Promise<Account> {
  const member = await createAccount({ name: 'Sunita Devi' });
  const { email } = member.user;
  await callApi(owner, 'POST', '/memberships', { email, role, propertyIds: [propertyId] });
  return member;
}

/** `account` is a staff member whose only task is to clean room 101 today. */
export async function createStaffWithTask(fields: Partial<TaskCreate> = {}) {
  const { account: owner, propertyId, room } = await createOwnerWithRoom();
  const account = await addMember(owner, propertyId, 'staff');
  const task = await callApi<TaskResponse>(owner, 'POST', '/tasks', {
    propertyId,
    module: 'housekeeping',
    type: 'Room cleaning',
    roomId: room.id,
    assigneeId: account.user.id,
    dueDate: getIndiaDate(),
    recurrence: 'none',
    ...fields,
  });
  return { owner, account, propertyId, task };
}

export async function createStaffWithoutWork() {
  const { account: owner, propertyId } = await createOwnerWithRoom();
  return { account: await addMember(owner, propertyId, 'staff'), propertyId };
}
