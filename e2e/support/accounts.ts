import { randomBytes, randomUUID } from 'node:crypto';

import devAccounts from '../../dev/accounts.json';
import { type ApiClient, createApiClient } from './api-client';
import { callOperation } from './stack';

export interface Organisation {
  id: string;
  name: string;
}

export interface Account {
  id: string;
  email: string;
  password: string;
  displayName: string;
  api: ApiClient;
}

export interface DemoAccounts {
  coordinator: Account;
  /** The first of `workers`. */
  worker: Account;
  workers: Account[];
}

/** Addresses are unique across organisations, so each has a random suffix. */
export function createEmailAddress(displayName: string): string {
  const firstName = displayName.toLowerCase().match(/[a-z]+/)?.[0] ?? 'user';
  return `${firstName}.${randomBytes(3).toString('hex')}@example.com`;
}

export async function createOrganisation(name = 'Merri Home Care'): Promise<Organisation> {
  return { id: await callOperation('create_organisation', { name }), name };
}

export async function createAccount(
  organisation: Organisation,
  role: 'worker' | 'coordinator',
  displayName: string,
): Promise<Account> {
  const credentials = { email: createEmailAddress(displayName), password: randomUUID() };
  const id = await callOperation<string>('create_profile', {
    ...credentials,
    org_id: organisation.id,
    role,
    display_name: displayName,
    phone: '0491 570 156',
  });
  return { id, ...credentials, displayName, api: createApiClient(credentials) };
}

/** Seeds the demo organisation on the first call of a run. All tests of the run share it. */
export async function loadDemoAccounts(): Promise<DemoAccounts> {
  await callOperation('seed_demo_data', { time_zone: process.env.E2E_TIME_ZONE });
  const loadAccounts = (role: string) =>
    Promise.all(
      devAccounts
        .filter(account => account.organisation === 'demo' && account.role === role)
        .map(async ({ email, password, display_name }) => ({
          id: await callOperation<string>('get_profile_id', { email }),
          email,
          password,
          displayName: display_name,
          api: createApiClient({ email, password }),
        })),
    );
  const coordinators = await loadAccounts('coordinator');
  const workers = await loadAccounts('worker');
  return { coordinator: coordinators[0]!, worker: workers[0]!, workers };
}
