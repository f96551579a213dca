import { type Account, signInThroughApi } from './accounts';
import { listItems } from './api';

const DEMO_ROLES = ['owner', 'head', 'manager', 'staff'] as const;

export type DemoRole = (typeof DEMO_ROLES)[number];
export type DemoPropertyName = 'Maple House' | 'Lakeview Hostel' | 'The Courtyard';

/**
 * Runs once per test run, since the server limits codes per e-mail address.
 * The workers inherit the accounts through process.env.
 */
export async function signInDemoAccounts(): Promise<void> {
  const entries = await Promise.all(
    DEMO_ROLES.map(async (role) => [role, await signInThroughApi(`${role}@example.com`)]),
  );
  process.env.E2E_DEMO_ACCOUNTS = JSON.stringify(Object.fromEntries(entries));
}

/** All tests share these accounts. A test that changes data or signs out uses createAccount. */
export function getDemoAccount(role: DemoRole): Account {
  if (!process.env.E2E_DEMO_ACCOUNTS) {
    throw new Error('E2E_DEMO_ACCOUNTS is unset: call getDemoAccount inside a test');
  }
  return (JSON.parse(process.env.E2E_DEMO_ACCOUNTS) as Record<DemoRole, Account>)[role];
}

export async function getDemoPropertyId(name: DemoPropertyName = 'Maple House'): Promise<string> {
  const owner = getDemoAccount('owner');
  const properties = await listItems<{ id: string; name: string }>(owner, '/properties');
  const property = properties.find((candidate) => candidate.name === name);
  if (!property) {
    throw new Error(`The demo data has no property named ${name}`);
  }
  return property.id;
}
