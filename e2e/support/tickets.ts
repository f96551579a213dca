import type {
  AssetCreate,
  AssetResponse,
  TicketCreate,
  TicketResponse,
} from '@roostdesk/contracts';

import type { Account } from './accounts';
import { callApi } from './api';

export function createAsset(account: Account, propertyId: string): Promise<AssetResponse> {
  return callApi(account, 'POST', '/assets', {
    propertyId,
    name: 'Lift 1',
    category: 'lift',
    location: 'Lobby',
    condition: 'good',
  } satisfies AssetCreate);
}

export function createTicket(
  account: Account,
  propertyId: string,
  fields: Partial<TicketCreate> = {},
): Promise<TicketResponse> {
  return callApi(account, 'POST', '/tickets', {
    propertyId,
    kind: 'tenant',
    category: 'Plumbing',
    title: 'Tap leaking',
    description: '',
    priority: 'medium',
    ...fields,
  } satisfies TicketCreate);
}
