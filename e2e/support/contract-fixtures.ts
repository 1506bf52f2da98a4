import { randomUUID } from 'node:crypto';

import { type APIRequestContext, request, test as base } from '@playwright/test';

import { createOrganisationAccounts } from '../../dev/fake-api/seed';
import { startFakeApi } from '../../dev/fake-api/server';
import { zProfile, zTokenPair } from '../../src/services/api/generated/zod.gen';
import type { Profile, TokenPair } from '../../src/services/api/generated/types.gen';
import { createAccount, createEmailAddress, createOrganisation } from './accounts';
import { getStack } from './stack';

type Credentials = { email: string; password: string };

interface Server {
  url: string;
  coordinator: Credentials;
  worker: Credentials;
}

export interface Session extends Profile {
  tokens: TokenPair;
  /** Sends the access token, and does not throw on an error status. */
  http: APIRequestContext;
}

interface Fixtures {
  implementation: 'fake' | 'real';
  server: Server;
  coordinator: Session;
  worker: Session;
}

function createCredentials(name: string): Credentials {
  return { email: createEmailAddress(name), password: randomUUID() };
}

async function provideSession(
  baseURL: string,
  { email, password }: Credentials,
  provide: (session: Session) => Promise<void>,
): Promise<void> {
  const anonymousHttp = await request.newContext({ baseURL });
  const response = await anonymousHttp.post('/auth/login', { data: { email, password } });
  const tokens = zTokenPair.parse(await response.json());
  const http = await request.newContext({
    baseURL,
    extraHTTPHeaders: { Authorization: `Bearer ${tokens.access}` },
  });
  const profile = zProfile.parse(await (await http.get('/me')).json());
  await provide({ ...profile, tokens, http });
  await Promise.all([anonymousHttp.dispose(), http.dispose()]);
}

/** Provides a new organisation with one coordinator and one worker on `implementation`. */
export const test = base.extend<Fixtures>({
  implementation: ['real', { option: true }],

  server: async ({ implementation }, provide) => {
    if (implementation === 'real') {
      const organisation = await createOrganisation();
      await provide({
        url: getStack().apiUrl,
        coordinator: await createAccount(organisation, 'coordinator', 'Priya Nair'),
        worker: await createAccount(organisation, 'worker', 'Maya Okafor'),
      });
      return;
    }
    const coordinator = createCredentials('Priya');
    const worker = createCredentials('Maya');
    const { url, stop } = await startFakeApi(
      createOrganisationAccounts([
        { ...coordinator, role: 'coordinator', display_name: 'Priya Nair' },
        { ...worker, role: 'worker', display_name: 'Maya Okafor' },
      ]),
    );
    await provide({ url, coordinator, worker });
    stop();
  },

  coordinator: ({ server }, provide) => provideSession(server.url, server.coordinator, provide),
  worker: ({ server }, provide) => provideSession(server.url, server.worker, provide),
});
