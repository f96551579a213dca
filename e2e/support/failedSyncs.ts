import { callApi } from './api';
import { expect } from './fixtures';
import { setMarketplaceMode } from './marketplace';
import { createOwnerWithRoom } from './records';

/** Blocks both beds of a new room while the marketplace is failing for their property. */
export async function createOwnerWithFailedSyncs(): ReturnType<typeof createOwnerWithRoom> {
  const owner = await createOwnerWithRoom();
  await setMarketplaceMode(owner.propertyId, 'failing');
  for (const bed of owner.room.beds) {
    await callApi(owner.account, 'POST', `/beds/${bed.id}/block`, { reason: 'Painting' });
  }
  await expect
    .poll(() => callApi(owner.account, 'GET', '/sync-status'))
    .toMatchObject({ failedCount: owner.room.beds.length });
  return owner;
}
