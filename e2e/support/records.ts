import type {
  BedResponse,
  BookingCreate,
  BookingResponse,
  PropertyCreate,
  PropertyResponse,
  RoomCreate,
  RoomResponse,
} from '@roostdesk/contracts';

import { type Account, createAccount } from './accounts';
import { callApi } from './api';
import { getIndiaDate } from './dates';

interface OwnerWithProperty {
  account: Account;
  propertyId: string;
}

interface OwnerWithRoom extends OwnerWithProperty {
  room: RoomResponse;
  /** Bed A of the room. */
  bed: BedResponse;
}

export function createProperty(
  account: Account,
  fields: Partial<PropertyCreate> = {},
): Promise<PropertyResponse> {
  return callApi(account, 'POST', '/properties', {
    name: 'Maple House',
    type: 'pg',
    city: 'Bengaluru',
    genderPolicy: 'any',
    ...fields,
  } satisfies PropertyCreate);
}

export function createRoom(
  account: Account,
  propertyId: string,
  fields: Partial<RoomCreate> = {},
): Promise<RoomResponse> {
  return callApi(account, 'POST', '/rooms', {
    propertyId,
    number: '101',
    floor: 1,
    sharing: 2,
    monthlyRent: '9000.00',
    ...fields,
  } satisfies RoomCreate);
}

/** The booking is reserved by default. A past checkInDate makes it active. */
export function createBooking(
  account: Account,
  bedId: string,
  fields: Partial<BookingCreate> = {},
): Promise<BookingResponse> {
  return callApi(account, 'POST', '/bookings', {
    bedId,
    tenantName: 'Aarav Sharma',
    tenantPhone: '9000000001',
    checkInDate: getIndiaDate(),
    rent: '9000.00',
    advance: '9000.00',
    ...fields,
  } satisfies BookingCreate);
}

export async function createOwnerWithProperty(): Promise<OwnerWithProperty> {
  const account = await createAccount();
  const property = await createProperty(account);
  return { account, propertyId: property.id };
}

export async function createOwnerWithRoom(): Promise<OwnerWithRoom> {
  const { account, propertyId } = await createOwnerWithProperty();
  const room = await createRoom(account, propertyId);
  const [bed] = room.beds;
  if (!bed) {
    throw new Error(`Room ${room.id} has no beds`);
  }
  return { account, propertyId, room, bed };
}
