import {
  createMeterReading,
  listMeters,
  listMetersQueryKey,
  type MeterReadingCreate,
} from '@roostdesk/contracts';
import { useInfiniteQuery } from '@tanstack/react-query';

import { createListOptions } from '@/api/listOptions';
import { useApiMutation } from '@/api/useApiMutation';

export function useMetersQuery(propertyId: string | undefined) {
  return useInfiniteQuery(
    createListOptions({
      queryKey: listMetersQueryKey({ query: { propertyId } }),
      fetchPage: (page) => listMeters({ query: { propertyId, ...page } }),
      topics: ['tenancy', 'ledger'],
      isLoadedWhole: propertyId !== undefined,
    }),
  );
}

export function useCreateMeterReadingMutation() {
  return useApiMutation(['ledger'], (options, body: MeterReadingCreate) =>
    createMeterReading({ ...options, body }),
  );
}
