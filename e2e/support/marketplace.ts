import { MARKETPLACE_URL } from './environment';
import { requestJson } from './http';

const CONTROL_URL = `${MARKETPLACE_URL}/control`;

interface ListedBed {
  bedId: string;
  propertyId: string;
  status: string;
  rent: string;
  updatedAt: string;
}

interface PartnerRequest {
  ticketId: string;
  propertyId: string;
  category: string;
  title: string;
  description: string;
  priority: string;
}

/** Without `externalId`, the marketplace generates one. */
type WebhookMessage<FieldName extends string> = Record<FieldName, string> & { externalId?: string };

/** The API's response to a message from the marketplace. */
interface WebhookResult {
  externalId: string;
  statusCode: number;
  body: unknown;
}

/** The mode applies to `propertyId` alone, so parallel tests do not affect each other. */
export async function setMarketplaceMode(
  propertyId: string,
  mode: 'working' | 'failing' | 'slow',
): Promise<void> {
  await requestJson('PUT', `${CONTROL_URL}/mode`, { body: { propertyId, mode } });
}

export async function getMarketplaceBed(bedId: string): Promise<ListedBed | undefined> {
  const beds = await requestJson<ListedBed[]>('GET', `${CONTROL_URL}/beds`);
  return beds.find((bed) => bed.bedId === bedId);
}

export async function listPartnerRequests(propertyId: string): Promise<PartnerRequest[]> {
  const requests = await requestJson<PartnerRequest[]>('GET', `${CONTROL_URL}/partner-requests`);
  return requests.filter((request) => request.propertyId === propertyId);
}

export function sendVisitRequest(
  body: WebhookMessage<'propertyId' | 'visitorName' | 'visitorPhone' | 'scheduledAt'>,
): Promise<WebhookResult> {
  return requestJson('POST', `${CONTROL_URL}/visits`, { body });
}

export function sendOnlineBooking(
  body: WebhookMessage<'bedId' | 'tenantName' | 'tenantPhone' | 'checkInDate' | 'rent' | 'advance'>,
): Promise<WebhookResult> {
  return requestJson('POST', `${CONTROL_URL}/bookings`, { body });
}

export function sendTicketReply(
  body: WebhookMessage<'ticketId' | 'status' | 'message'>,
): Promise<WebhookResult> {
  return requestJson('POST', `${CONTROL_URL}/ticket-replies`, { body });
}
