import { randomUUID } from 'node:crypto';

import type { SignInResponse, UserResponse } from '@roostdesk/contracts';

import { callApi } from './api';
import { API_BASE_URL } from './environment';
import { createClientIpHeader, requestJson } from './http';
import { readSignInCode } from './inbox';

export type Account = SignInResponse;

export function generateEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export async function signInThroughApi(email: string): Promise<Account> {
  await requestJson('POST', `${API_BASE_URL}/auth/code`, {
    body: { email },
    headers: createClientIpHeader(),
  });
  const code = await readSignInCode(email);
  return requestJson('POST', `${API_BASE_URL}/auth/verify`, { body: { email, code } });
}

/** Creates a signed-in user who has a name and no properties. */
export async function createAccount({
  name = 'Asha Kulkarni',
  email = generateEmail(),
} = {}): Promise<Account> {
  const account = await signInThroughApi(email);
  return { ...account, user: await callApi<UserResponse>(account, 'PATCH', '/me', { name }) };
}
