import type { Account } from './accounts';
import { API_BASE_URL } from './environment';
import { type HttpMethod, requestJson } from './http';

/** Calls the API as `account`. Outside 2xx it throws an error that holds the status and body. */
export function callApi<Result>(
  account: Account,
  method: HttpMethod,
  path: string,
  body?: unknown,
): Promise<Result> {
  return requestJson(method, API_BASE_URL + path, {
    body,
    headers: { Authorization: `Bearer ${account.accessToken}` },
  });
}

/** Returns the first page of the list at `path`. */
export async function listItems<Item>(account: Account, path: string): Promise<Item[]> {
  const { items } = await callApi<{ items: Item[] }>(account, 'GET', path);
  return items;
}

export async function getFirstItemId(account: Account, path: string): Promise<string> {
  const [firstItem] = await listItems<{ id: string }>(account, path);
  if (!firstItem) {
    throw new Error(`GET ${path} returned no items`);
  }
  return firstItem.id;
}
