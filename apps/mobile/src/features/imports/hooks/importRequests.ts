import { getImportTemplate, importTenants, type TenantImportResponse } from '@roostdesk/contracts';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { createUploadOptions, shareWorkbook } from '@/api/files';
import { useApiMutation } from '@/api/useApiMutation';
import { showErrorToast } from '@/components/overlays/toastStore';
import { useServices } from '@/services/ServicesContext';

import type { ImportInput } from '../importSchema';

function createImportOptions(propertyId: string, input: ImportInput, dryRun: boolean) {
  return createUploadOptions({ ...input, file: input.file.formPart, propertyId, dryRun });
}

export async function fetchImportPreview(
  propertyId: string,
  input: ImportInput,
): Promise<TenantImportResponse> {
  const response = await importTenants(createImportOptions(propertyId, input, true));
  return response.data;
}

/** Needs no idempotency key: the server skips the tenants that an earlier attempt saved. */
export function useImportMutation(propertyId: string) {
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const importMutation = useApiMutation(['tenancy', 'ledger'], (_options, input: ImportInput) => {
    setUploadedFraction(0);
    return importTenants({
      ...createImportOptions(propertyId, input, false),
      onUploadProgress: ({ progress = 0 }) => setUploadedFraction(progress),
    });
  });
  return { importMutation, uploadedFraction };
}

export function useShareTemplateMutation() {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: () =>
      shareWorkbook(sharing, 'tenant-register', (options) => getImportTemplate(options)),
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
}
