import { getIndiaDate } from './dates';
import { sendVisitRequest } from './marketplace';
import { createOwnerWithRoom } from './records';

export async function createOwnerWithVisitRequest() {
  const owner = await createOwnerWithRoom();
  await sendVisitRequest({
    propertyId: owner.propertyId,
    visitorName: 'Karan Malhotra',
    visitorPhone: '9000000007',
    scheduledAt: `${getIndiaDate(2)}T16:30:00+05:30`,
  });
  return owner;
}
