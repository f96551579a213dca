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
import { withListFallback } from '@/api/queryState';
import { useApiMutation } from '@/api/useApiMutation';
import type { PhotoValue } from '@/features/photos/photoSchema';
import { uploadLocalPhoto } from '@/offline/localPhotos';
import { useServices } from '@/services/ServicesContext';
import type { PhotoService } from '@/services/types';
import { useScope } from '@/session/scope';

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
  const { propertyId } = useScope();
  const assetQuery = useQuery({
    ...getAssetOptions({ path: { id } }),
    meta: { topics: ['assets'] },
  });
  const listQuery = useInfiniteQuery({ ...getAssetsOptions(propertyId), enabled: false });
  return withListFallback(assetQuery, listQuery, (assets) =>
    assets.find((asset) => asset.id === id),
  );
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

async function uploadNewPhoto(photos: PhotoService, photo: PhotoValue | null, propertyId: string) {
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

type AssetChanges = Partial<AssetFormValues> & Pick<AssetFormValues, 'photo'>;

export function useUpdateAssetMutation({ id, propertyId }: AssetResponse) {
  const { photos } = useServices();
  return useApiMutation(
    ['assets', 'tasks', 'tickets'],
    async (_options, { photo, ...fields }: AssetChanges) => {
      await uploadNewPhoto(photos, photo, propertyId);
      return updateAsset({ path: { id }, body: { ...fields, photoId: photo?.id ?? null } });
    },
  );
}

export function useRemoveAssetMutation(id: string) {
  return useApiMutation(['assets', 'tasks'], () => deleteAsset({ path: { id } }));
}
