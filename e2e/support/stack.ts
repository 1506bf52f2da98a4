import { connect } from 'node:net';
import { json } from 'node:stream/consumers';

export interface Stack {
  apiUrl: string;
  previewUrl: string;
  controlSocketPath: string;
}

export function getStack(): Stack {
  if (process.env.E2E_STACK === undefined) {
    throw new Error('E2E_STACK is not set. Call getStack inside a test, after the global setup.');
  }
  return JSON.parse(process.env.E2E_STACK);
}

/** Calls a function of server/operations.py in the process that supervises the stack. */
export async function callOperation<Result>(
  name: string,
  parameters: object = {},
): Promise<Result> {
  const socket = connect(getStack().controlSocketPath).end(JSON.stringify({ name, parameters }));
  const reply = (await json(socket)) as { result: Result; error?: string };
  if (reply.error !== undefined) {
    throw new Error(`Operation ${name} failed:\n${reply.error}`);
  }
  return reply.result;
}
