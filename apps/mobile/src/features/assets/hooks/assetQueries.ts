import {
  createAsset,
  deleteAsset,
  getAssetOptions,
  listAssetHistory,
  listAssetHistoryQueryKey,
  listAssets,
  listAssetsQueryKey,
  updateAsset,
  type AssetResponse,
} from '@roostdesk/contracts';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { createListOptions } from '@/api/listOptions';
import { useApiMutation } from '@/api/useApiMutation';
import { useListFallback } from '@/api/useListFallback';
import type { PhotoValue } from '@/features/photos/photoSchema';
import { uploadLocalPhoto } from '@/offline/localPhotos';
import { useServices } from '@/services/ServicesContext';
import type { PhotoService } from '@/services/types';

import type { AssetFormValues } from '../assetSchema';

export function getAssetsOptions(propertyId: string | undefined) {
  return createListOptions({
    queryKey: listAssetsQueryKey({ query: { propertyId } }),
    fetchPage: (page) => listAssets({ query: { propertyId, ...page } }),
    topics: ['assets'],
    isLoadedWhole: propertyId !== undefined,
  });
}

export function useAssetsQuery(propertyId: string | undefined) {
  return useInfiniteQuery(getAssetsOptions(propertyId));
}

export function useAssetQuery(id: string) {
  const assetQuery = useQuery({
    ...getAssetOptions({ path: { id } }),
    meta: { topics: ['assets'] },
  });
  return useListFallback(assetQuery, listAssetsQueryKey(), id);
}

export function useAssetHistoryQuery(id: string) {
  return useInfiniteQuery(
    createListOptions({
      queryKey: listAssetHistoryQueryKey({ path: { id } }),
      fetchPage: (query) => listAssetHistory({ path: { id }, query }),
      topics: ['assets', 'tasks', 'tickets'],
      isLoadedWhole: false,
    }),
  );
}

async function uploadNewPhoto(
  photos: PhotoService,
  photo: PhotoValue | null | undefined,
  propertyId: string,
) {
  if (photo && !photo.isUploaded) {
    await uploadLocalPhoto(photos, { id: photo.id, propertyId });
  }
}

export function useCreateAssetMutation(propertyId: string) {
  const { photos } = useServices();
  return useApiMutation(['assets'], async (options, { photo, ...fields }: AssetFormValues) => {
    await uploadNewPhoto(photos, photo, propertyId);
    return createAsset({ ...options, body: { ...fields, propertyId, photoId: photo?.id } });
  });
}

export function useUpdateAssetMutation({ id, propertyId }: AssetResponse) {
  const { photos } = useServices();
  return useApiMutation(
    ['assets', 'tasks', 'tickets'],
    async (_options, { photo, ...fields }: Partial<AssetFormValues>) => {
      await uploadNewPhoto(photos, photo, propertyId);
      // An undefined photoId keeps the photo, and null removes it.
      return updateAsset({ path: { id }, body: { ...fields, photoId: photo && photo.id } });
    },
  );
}

export function useRemoveAssetMutation(id: string) {
  return useApiMutation(['assets', 'tasks'], () => deleteAsset({ path: { id } }));
}
