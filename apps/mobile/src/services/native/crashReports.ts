import * as Sentry from '@sentry/react-native';

import { redactPhoneNumbers } from '@/utils/redactPhoneNumbers';

import type { CrashReportService } from '../types';

/** Instruction addresses are long digit sequences too, and symbolication needs them. */
function redactValue(key: string, value: unknown): unknown {
  return typeof value === 'string' && !key.endsWith('_addr') ? redactPhoneNumbers(value) : value;
}

/** Drops the fields that can hold arbitrary data, and redacts those that hold error text. */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { breadcrumbs, extra, request, user, exception, logentry, message, ...metadata } = event;
  const errorText = JSON.stringify({ exception, logentry, message }, redactValue);
  return { ...metadata, ...(JSON.parse(errorText) as Partial<Sentry.ErrorEvent>) };
}

/** Starts reporting unhandled errors. Without `dsn` the SDK has no client and sends nothing. */
export function createCrashReportService(dsn: string | undefined): CrashReportService {
  if (dsn) {
    // Native crashes bypass beforeSend, so no breadcrumb is recorded at all. For the same reason
    // the root component does not use Sentry.wrap, which records the text of touched views.
    Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: scrubEvent });
  }
  return {
    reportError: (error) => void Sentry.captureException(error),
    reportSyncFailure: ({ source, code, status }) =>
      void Sentry.captureMessage(`Sync failed: source=${source} code=${code}`, {
        level: 'warning',
        tags: { source, code, status },
        fingerprint: ['sync-failure', source, code],
      }),
  };
}
