import { getIndiaDate } from './dates';
import { sendVisitRequest } from './marketplace';
import { createOwnerWithRoom } from './records';

export async function createOwnerWithVisitRequest({
  visitorName = 'Karan Malhotra',
  dayOffset = 2,
} = {}) {
  const owner = await createOwnerWithRoom();
  await sendVisitRequest({
    propertyId: owner.propertyId,
    visitorName,
    visitorPhone: '9000000007',
    scheduledAt: `${getIndiaDate(dayOffset)}T16:30:00+05:30`,
  });
  return owner;
}
