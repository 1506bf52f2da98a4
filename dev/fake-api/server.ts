import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import cors from 'cors';
import express, { type ErrorRequestHandler } from 'express';
import { ZodError } from 'zod';

import { createAuthRouter, getSessionAccount, type Sessions } from './auth';
import { coordinatorJobRoutes, jobRoutes } from './job-routes';
import { createLiveServer } from './live';
import { messageRoutes } from './message-routes';
import { coordinatorPeopleRoutes, profileRoutes } from './people-routes';
import { type Account, HttpError, type Method, type RouteContext, type Routes } from './route';
import { coordinatorVisitRoutes, visitRoutes } from './visit-routes';

const COORDINATOR_ROUTES: Routes = {
  ...coordinatorJobRoutes,
  ...coordinatorPeopleRoutes,
  ...coordinatorVisitRoutes,
};
const ROUTES: Routes = {
  ...profileRoutes,
  ...jobRoutes,
  ...visitRoutes,
  ...messageRoutes,
  ...COORDINATOR_ROUTES,
};

const sendError: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof ZodError) {
    const details = Object.fromEntries(
      error.issues.map(({ path, message }) => [path.join('.'), [{ code: 'invalid', message }]]),
    );
    response
      .status(400)
      .json({ code: 'validation_error', message: 'The request body is invalid.', details });
  } else if (error instanceof HttpError) {
    const { status, code, message, details } = error;
    response.status(status).json({ code, message, details });
  } else {
    next(error);
  }
};

/** Serves the organisations of `accounts` from memory. `port` 0 selects a free port. */
export async function startFakeApi(
  accounts: Account[],
  port = 0,
): Promise<{ url: string; stop(): void }> {
  const sessions: Sessions = new Map();
  const app = express().use(cors(), express.json({ limit: '10mb' }));
  const server = createServer(app);
  const liveServer = createLiveServer(server, sessions);

  app.get('/health', (_request, response) => response.status(204).end());
  app.use('/auth', createAuthRouter(accounts, sessions));
  for (const [route, handleRequest] of Object.entries(ROUTES)) {
    const [method, path] = route.split(' ') as [Method, string];
    app[method](path, (request, response) => {
      const token = request.headers.authorization?.replace('Bearer ', '');
      const { profile, organisation } = getSessionAccount(sessions, token);
      if (route in COORDINATOR_ROUTES && profile.role !== 'coordinator') {
        throw new HttpError(403, 'permission_denied', `"${route}" requires role "coordinator".`);
      }
      const body = handleRequest({
        profile,
        organisation,
        id: String(request.params.id),
        query: request.query as RouteContext['query'],
        body: request.body,
        setStatus: status => response.status(status),
        addAccount(newProfile) {
          organisation.profiles.push(newProfile);
          accounts.push({ profile: newProfile, organisation });
        },
        publishChange: (...change) => liveServer.publishChange(organisation, ...change),
      });
      return body === undefined ? response.status(204).end() : response.json(body);
    });
  }
  app.use(({ method, path }) => {
    throw new HttpError(501, 'server_error', `The fake API does not implement ${method} ${path}.`);
  });
  app.use(sendError);

  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      liveServer.closeSockets();
      server.close();
    },
  };
}
