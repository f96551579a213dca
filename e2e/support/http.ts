import { randomInt } from 'node:crypto';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface RequestOptions {
  body?: unknown;
  headers?: Record<string, string>;
}

/** Sends JSON and returns the parsed response. Throws on any status outside 2xx. */
export async function requestJson<Result>(
  method: HttpMethod,
  url: string,
  { body, headers }: RequestOptions = {},
): Promise<Result> {
  const response = await fetch(url, {
    method,
    // A pooled connection can be closed by the server's idle timeout just as it is reused.
    headers: { 'Content-Type': 'application/json', Connection: 'close', ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  }
  return (text ? JSON.parse(text) : undefined) as Result;
}

/**
 * The server limits sign-in codes per client IP, and uvicorn trusts X-Forwarded-For from loopback,
 * so each sign-in acts as a phone with its own private IP.
 */
export function createClientIpHeader(): Record<string, string> {
  return { 'X-Forwarded-For': `10.${randomInt(256)}.${randomInt(256)}.${randomInt(1, 255)}` };
}
