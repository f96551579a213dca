import {
  createProperty,
  deleteProperty,
  listProperties,
  listPropertiesQueryKey,
  transferOwnership,
  updateProperty,
  type OwnershipTransfer,
  type PropertyCreate,
  type PropertyResponse,
  type PropertyUpdate,
} from '@roostdesk/contracts';
import { partialMatchKey, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';

import { createListOptions } from '@/api/listOptions';
import { useApiMutation } from '@/api/useApiMutation';
import { useServices } from '@/services/ServicesContext';

import { getRetainedPropertyIds, isLimitedToProperties } from '../revokedAccess';

function getPropertiesOptions(onLoaded?: (properties: PropertyResponse[]) => void) {
  return createListOptions({
    queryKey: listPropertiesQueryKey(),
    fetchPage: (query) => listProperties({ query }),
    // The counts change with every bed and task, so they are refetched on mount and not on events.
    topics: [],
    isLoadedWhole: true,
    onLoaded,
  });
}

export function usePropertiesQuery() {
  const queryClient = useQueryClient();
  const { photos } = useServices();

  // It runs before the new roles are stored, so the cache never holds them beside revoked data.
  function dropRevokedData(properties: PropertyResponse[]) {
    const { queryKey } = getPropertiesOptions();
    const previousProperties = queryClient.getQueryData(queryKey)?.pages[0]?.items ?? [];
    const retainedIds = getRetainedPropertyIds(previousProperties, properties);
    if (retainedIds.length < previousProperties.length) {
      void queryClient.resetQueries({
        predicate: (query) =>
          !partialMatchKey(query.queryKey, queryKey) && !isLimitedToProperties(query, retainedIds),
      });
      void photos.clearDownloads();
    }
  }

  return useInfiniteQuery({ ...getPropertiesOptions(dropRevokedData), refetchOnMount: 'always' });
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

export function useTransferOwnershipMutation(id: string) {
  return useApiMutation(['properties'], (options, body: OwnershipTransfer) =>
    transferOwnership({ ...options, path: { id }, body }),
  );
}

export function useDeletePropertyMutation(id: string) {
  return useApiMutation(['properties'], () => deleteProperty({ path: { id } }));
}
