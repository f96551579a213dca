import { isAxiosError } from 'axios';
import { t } from 'i18next';

import { translateServerError } from '@/i18n/translateServerError';

/** A failed request in serializable form, so that the outbox can store it. */
export interface ApiFailure {
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
  code: string;
  /** The server's English text for the user. */
  reason?: string;
  params?: Record<string, unknown>;
  fieldName?: string | null;
}

export function normalizeError(error: unknown): ApiFailure {
  if (!isAxiosError<Partial<ApiFailure> | undefined>(error)) {
    return { status: null, code: 'unexpected' };
  }
  if (!error.response) {
    return { status: null, code: 'unreachable' };
  }
  // A proxy's error page has none of the API's error fields.
  const { code = 'unexpected', reason, params, fieldName } = error.response.data ?? {};
  return { status: error.response.status, code, reason, params, fieldName };
}

/** True when the server refused the request, so that sending it again cannot succeed. */
export function isRefusal({ status }: ApiFailure): boolean {
  return status !== null && status >= 400 && status < 500 && status !== 408 && status !== 429;
}

export function getFailureMessage(failure: ApiFailure): string {
  if (failure.code === 'unreachable') {
    return t('errors.unreachable');
  }
  if (failure.status === 403) {
    return t('errors.forbidden');
  }
  return (
    translateServerError(failure.code, failure.params) ?? failure.reason ?? t('errors.unexpected')
  );
}

export function getErrorMessage(error: unknown): string {
  return getFailureMessage(normalizeError(error));
}
