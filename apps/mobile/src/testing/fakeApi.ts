import type { ErrorResponse } from '@roostdesk/contracts';
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

/** A method and a path without its query string, such as `GET /rooms`. */
type Route = `${'GET' | 'POST' | 'PATCH' | 'DELETE'} /${string}`;

export interface RecordedRequest {
  route: string;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: unknown;
}

/** A response body, or a function that returns one or throws a `StubFailure`. */
export type RouteStubs = Record<Route, object | ((request: RecordedRequest) => unknown)>;

class StubFailure extends Error {
  constructor(readonly response?: Pick<AxiosResponse, 'status' | 'data'>) {
    super(`Stubbed failure with status ${response?.status}`);
  }
}

export function failWithStatus(status: number, error: Partial<ErrorResponse> = {}) {
  return () =>
    Promise.reject(new StubFailure({ status, data: { code: 'stubbed', params: {}, ...error } }));
}

export function dropConnection() {
  return Promise.reject(new StubFailure());
}

export function stallResponse() {
  return new Promise(() => undefined);
}

export function createPage<TItem>(items: TItem[]) {
  return { items, nextCursor: null };
}

export type FakeApi = ReturnType<typeof installFakeApi>;

/** Answers the app's HTTP requests from `initialStubs`. A route without a stub never answers. */
export function installFakeApi(initialStubs: RouteStubs) {
  const stubs = { ...initialStubs };
  const requests: RecordedRequest[] = [];

  axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const url = new URL(config.url ?? '', config.baseURL || undefined);
    const request = {
      route: `${config.method?.toUpperCase()} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      headers: config.headers.toJSON(),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);

    const stub = stubs[request.route as Route] ?? stallResponse;
    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      return { ...response, data: typeof stub === 'function' ? await stub(request) : stub };
    } catch (error) {
      if (!(error instanceof StubFailure)) {
        throw error;
      }
      throw new AxiosError(
        error.message,
        undefined,
        config,
        {},
        error.response && { ...response, ...error.response },
      );
    }
  };

  return {
    stubRoutes: (newStubs: RouteStubs) => void Object.assign(stubs, newStubs),
    getRequests: (route: Route) => requests.filter((request) => request.route === route),
    getRequestedRoutes: () => requests.map(({ route }) => route),
  };
}
