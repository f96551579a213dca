import {
  createProperty,
  listProperties,
  listPropertiesQueryKey,
  updateProperty,
  type PropertyCreate,
  type PropertyUpdate,
} from '@roostdesk/contracts';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';

import { createListOptions } from '@/api/listOptions';
import { useApiMutation } from '@/api/useApiMutation';

function getPropertiesOptions() {
  return createListOptions({
    queryKey: listPropertiesQueryKey(),
    fetchPage: (query) => listProperties({ query }),
    topics: ['tenancy', 'tasks'],
    isLoadedWhole: true,
  });
}

export function usePropertiesQuery() {
  return useInfiniteQuery(getPropertiesOptions());
}

export function useCreatePropertyMutation() {
  const queryClient = useQueryClient();

  return useApiMutation(['properties'], async (options, body: PropertyCreate) => {
    const response = await createProperty({ ...options, body });
    // The caller selects the new property at once, before the list has been refetched.
    queryClient.setQueryData(getPropertiesOptions().queryKey, (data) => {
      const otherProperties =
        data?.pages[0]?.items.filter(({ id }) => id !== response.data.id) ?? [];
      return {
        pages: [{ items: [...otherProperties, response.data], nextCursor: null }],
        pageParams: [null],
      };
    });
    return response;
  });
}

export function useUpdatePropertyMutation(id: string) {
  return useApiMutation(['properties'], (_options, body: PropertyUpdate) =>
    updateProperty({ path: { id }, body }),
  );
}
