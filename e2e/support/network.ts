import type { Page } from '@playwright/test';
import type { ErrorResponse } from '@roostdesk/contracts';

import { API_BASE_URL } from './environment';

/** An exact API path such as '/rooms', or a pattern for paths. The query string is ignored. */
export type ApiPath = string | RegExp;

function createUrlMatcher(apiPath: ApiPath): (url: URL) => boolean {
  return ({ origin, pathname }) =>
    origin === API_BASE_URL &&
    (typeof apiPath === 'string' ? pathname === apiPath : apiPath.test(pathname));
}

export async function waitForApiRequest(page: Page, apiPath: ApiPath): Promise<void> {
  await page.waitForRequest((request) => createUrlMatcher(apiPath)(new URL(request.url())));
}

/** Leaves the requests to `apiPath` unanswered, which keeps a screen in its loading state. */
export async function stallApiRequests(page: Page, apiPath: ApiPath): Promise<void> {
  await page.route(createUrlMatcher(apiPath), () => undefined);
}

/** Answers the requests to `apiPath` with `status` and an error in the API's format. */
export async function stubApiError(
  page: Page,
  apiPath: ApiPath,
  status: number,
  error: Pick<ErrorResponse, 'code' | 'reason'>,
): Promise<void> {
  await page.route(createUrlMatcher(apiPath), (route) =>
    route.fulfill({
      status,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { ...error, params: {} },
    }),
  );
}

/** Answers the requests to `apiPath` as the server does when its database is unavailable. */
export function failApiRequests(page: Page, apiPath: ApiPath): Promise<void> {
  return stubApiError(page, apiPath, 503, {
    code: 'database_unavailable',
    reason: 'Roostdesk is not available right now. Try again in a moment.',
  });
}
