import { randomUUID } from 'node:crypto';

import { Router } from 'express';

import {
  zLoginRequest,
  zMagicLinkCodeRequest,
  zMagicLinkRequest,
  zRefreshTokenRequest,
} from '../../src/services/api/generated/zod.gen';
import type { TokenPair } from '../../src/services/api/generated/types.gen';
import { type Account, HttpError } from './route';

/** Accounts by token. A session has one token, which serves for access and refresh. */
export type Sessions = Map<string, Account>;

export function getSessionAccount(sessions: Sessions, token = ''): Account {
  const account = sessions.get(token);
  if (account === undefined) {
    throw new HttpError(401, 'not_authenticated', 'The token is missing or unknown.');
  }
  requireActiveAccount(account);
  return account;
}

function requireActiveAccount({ profile }: Account): void {
  if (!profile.active) {
    throw new HttpError(403, 'account_disabled', `Profile ${profile.id} is disabled.`);
  }
}

export function createAuthRouter(accounts: Account[], sessions: Sessions): Router {
  const accountsByCode = new Map<string, Account>();

  function findAccount(email: string): Account | undefined {
    return accounts.find(({ profile }) => profile.email.toLowerCase() === email.toLowerCase());
  }

  function startSession(account: Account): TokenPair {
    requireActiveAccount(account);
    const token = randomUUID();
    sessions.set(token, account);
    return { access: token, refresh: token };
  }

  return Router()
    .post('/login', (request, response) => {
      const { email, password } = zLoginRequest.parse(request.body);
      const account = findAccount(email);
      if (account?.password !== password) {
        throw new HttpError(401, 'invalid_credentials', 'email or password is wrong.');
      }
      response.json(startSession(account));
    })
    .post('/refresh', (request, response) => {
      const { refresh } = zRefreshTokenRequest.parse(request.body);
      getSessionAccount(sessions, refresh);
      response.json({ access: refresh });
    })
    .post('/logout', (request, response) => {
      sessions.delete(zRefreshTokenRequest.parse(request.body).refresh);
      response.status(204).end();
    })
    .post('/magic-link', (request, response) => {
      const account = findAccount(zMagicLinkRequest.parse(request.body).email);
      if (account) {
        const code = randomUUID();
        accountsByCode.set(code, account);
        console.log(`Magic link for ${account.profile.email}: doorstep://magic-link?code=${code}`);
      }
      response.status(202).end();
    })
    .post('/magic-link/verify', (request, response) => {
      const { code } = zMagicLinkCodeRequest.parse(request.body);
      const account = accountsByCode.get(code);
      if (account === undefined) {
        throw new HttpError(400, 'magic_link_invalid', 'code is unknown or already used.');
      }
      accountsByCode.delete(code);
      response.json(startSession(account));
    });
}
