import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { isRefusal, normalizeError } from './errors';
import { createIdempotentOptions, type IdempotentRequestOptions } from './httpClient';
import { invalidateTopics, type Topic } from './topics';

/**
 * A write that needs a connection. It keeps one idempotency key until the server answers, so that
 * a second press after a timeout cannot save twice.
 */
export function useApiMutation<TData, TVariables = void>(
  changedTopics: Topic[],
  sendRequest: (
    options: IdempotentRequestOptions,
    variables: TVariables,
  ) => Promise<{ data: TData }>,
): UseMutationResult<TData, Error, TVariables> {
  const queryClient = useQueryClient();
  const idempotencyKeyRef = useRef<string | null>(null);

  return useMutation({
    mutationFn: async (variables: TVariables) => {
      idempotencyKeyRef.current ??= randomUUID();
      const response = await sendRequest(
        createIdempotentOptions(idempotencyKeyRef.current),
        variables,
      );
      return response.data;
    },
    onSettled: (_data, error) => {
      // A refusal also refetches, because it usually means that the screen was out of date.
      if (!error || isRefusal(normalizeError(error))) {
        idempotencyKeyRef.current = null;
        void invalidateTopics(queryClient, changedTopics);
      }
    },
  });
}
