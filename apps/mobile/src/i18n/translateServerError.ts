import type { ErrorCode } from '@roostdesk/contracts';
import i18next from 'i18next';

function hasTranslation(code: string): code is ErrorCode {
  return i18next.exists(code, { ns: 'serverErrors' });
}

/** Returns undefined in English, and for a `code` that is newer than this app. */
export function translateServerError(
  code: string,
  params: Record<string, unknown> = {},
): string | undefined {
  return hasTranslation(code)
    ? i18next.t(code, { ns: 'serverErrors', replace: params })
    : undefined;
}
