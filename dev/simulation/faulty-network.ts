import { REQUEST_TIMEOUT_MS } from '../../src/services/api/http-client';
import type { Transport } from '../../src/services/api/transport';
import { waitForDelay } from '../../src/services/concurrency/delay';
import {
  buildErrorResponse,
  createTestAdapter,
  type TestRequest,
  type TestResponse,
} from '../testing/test-http';
import { type Fault, pickCandidate } from './day-arbitrary';
import { type ReferenceServer, TABLES_BY_ROUTE } from './reference-server';

const LATENCY_MS = 4000;

export interface Network {
  transport: Transport;
  faults: Fault[];
  isConnected: boolean;
  requestCount: number;
}

async function applyFault(
  fault: Fault,
  request: TestRequest,
  { handleRequest }: ReferenceServer,
): Promise<TestResponse> {
  switch (fault) {
    case 'none':
      return handleRequest(request);
    case 'lost_request':
      return 'network_error';
    case 'lost_reply':
      handleRequest(request);
      await waitForDelay(REQUEST_TIMEOUT_MS);
      return 'timeout';
    case 'late_request':
      setTimeout(() => handleRequest(request), 2 * REQUEST_TIMEOUT_MS);
      await waitForDelay(REQUEST_TIMEOUT_MS);
      return 'timeout';
    case 'slow_request':
      await waitForDelay(LATENCY_MS);
      return handleRequest(request);
    case 'slow_reply': {
      const response = handleRequest(request);
      await waitForDelay(LATENCY_MS);
      return response;
    }
    case 'server_error':
      return buildErrorResponse(500, 'server_error');
    case 'captive_portal':
      return { status: 200, body: '<html></html>' };
    case 'rejection':
      return request.route in TABLES_BY_ROUTE
        ? buildErrorResponse(400, 'validation_error')
        : handleRequest(request);
  }
}

export function createFaultyNetwork(server: ReferenceServer): Network {
  const httpAdapter = createTestAdapter(request => {
    if (!network.isConnected) {
      return 'network_error';
    }
    network.requestCount += 1;
    return applyFault(
      pickCandidate(network.faults, network.requestCount) ?? 'none',
      request,
      server,
    );
  });
  const network: Network = {
    transport: { ...server.transport, httpAdapter },
    faults: [],
    isConnected: true,
    requestCount: 0,
  };
  return network;
}
