import { client } from '@roostdesk/contracts';
import axios, { type AxiosError } from 'axios';

import type { SessionStore } from '@/session/sessionStore';
import { createEmitter } from '@/utils/createEmitter';

const REQUEST_TIMEOUT_MS = 15_000;

const forbiddenResponses = createEmitter<AxiosError>();

/** Calls its listener after each 403 response. Returns a function that unsubscribes. */
export const subscribeToForbiddenResponses = forbiddenResponses.onMessage;

/** Points the generated client at `apiBaseUrl`, with the current session's token. */
export function configureHttpClient(apiBaseUrl: string, sessionStore: SessionStore): void {
  const instance = axios.create();

  function getAuthorization(): string | undefined {
    const { session } = sessionStore.getState();
    return session ? `Bearer ${session.accessToken}` : undefined;
  }

  // Synchronous, so that a request carries the token of the user who started it.
  instance.interceptors.request.use(
    (config) => {
      config.headers.Authorization ??= getAuthorization();
      return config;
    },
    null,
    { synchronous: true },
  );

  instance.interceptors.response.use(null, (error: AxiosError) => {
    const authorization = getAuthorization();
    // A late 401 for an earlier token must not end the current session.
    const hasCurrentToken = authorization && error.config?.headers.Authorization === authorization;
    if (error.response?.status === 401 && hasCurrentToken) {
      sessionStore.getState().expireSession();
    }
    if (error.response?.status === 403) {
      forbiddenResponses.emitMessage(error);
    }
    throw error;
  });

  client.setConfig({ axios: instance, baseURL: apiBaseUrl, timeout: REQUEST_TIMEOUT_MS });
}

export interface IdempotentRequestOptions {
  headers: { 'Idempotency-Key': string };
}

export function createIdempotentOptions(idempotencyKey: string): IdempotentRequestOptions {
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}
