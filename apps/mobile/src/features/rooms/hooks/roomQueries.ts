import {
  blockBed,
  createBed,
  createRoom,
  createRoomBatch,
  deleteBed,
  deleteRoom,
  getRoomOptions,
  listRooms,
  listRoomsQueryKey,
  unblockBed,
  updateBed,
  updateRoom,
  type BedCreate,
  type BedUpdate,
  type RoomBatchCreate,
  type RoomCreate,
  type RoomUpdate,
} from '@roostdesk/contracts';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { createListOptions } from '@/api/listOptions';
import { useApiMutation } from '@/api/useApiMutation';
import { useListFallback } from '@/api/useListFallback';

export function getRoomsOptions(propertyId: string | undefined) {
  return createListOptions({
    queryKey: listRoomsQueryKey({ query: { propertyId } }),
    fetchPage: (page) => listRooms({ query: { propertyId, ...page } }),
    topics: ['tenancy'],
    isLoadedWhole: propertyId !== undefined,
  });
}

export function useRoomsQuery(propertyId: string | undefined) {
  return useInfiniteQuery(getRoomsOptions(propertyId));
}

export function useRoomQuery(id: string) {
  const roomQuery = useQuery({
    ...getRoomOptions({ path: { id } }),
    meta: { topics: ['tenancy'] },
  });
  return useListFallback(roomQuery, listRoomsQueryKey(), id);
}

export function useCreateRoomMutation() {
  return useApiMutation(['tenancy'], (options, body: RoomCreate) =>
    createRoom({ ...options, body }),
  );
}

export function useCreateRoomBatchMutation() {
  return useApiMutation(['tenancy'], (options, body: RoomBatchCreate) =>
    createRoomBatch({ ...options, body }),
  );
}

export function useUpdateRoomMutation(id: string) {
  return useApiMutation(['tenancy', 'tickets'], (_options, body: RoomUpdate) =>
    updateRoom({ path: { id }, body }),
  );
}

export function useDeleteRoomMutation(id: string) {
  return useApiMutation(['tenancy'], () => deleteRoom({ path: { id } }));
}

export function useCreateBedMutation() {
  return useApiMutation(['tenancy'], (options, body: BedCreate) => createBed({ ...options, body }));
}

export function useUpdateBedMutation(id: string) {
  return useApiMutation(['tenancy'], (_options, body: BedUpdate) =>
    updateBed({ path: { id }, body }),
  );
}

export function useDeleteBedMutation(id: string) {
  return useApiMutation(['tenancy'], () => deleteBed({ path: { id } }));
}

export function useBlockBedMutation(id: string) {
  return useApiMutation(['tenancy'], (options, reason: string) =>
    blockBed({ ...options, path: { id }, body: { reason } }),
  );
}

export function useUnblockBedMutation(id: string) {
  return useApiMutation(['tenancy'], (options) => unblockBed({ ...options, path: { id } }));
}
