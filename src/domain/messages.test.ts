import { v4 as createUuid } from 'uuid';

import { buildMessage, COORDINATOR_ID, WORKER_ID } from '../../dev/testing/api-builders';
import { findNewIncomingMessage, getMessagePreview, isIncomingMessage } from './messages';

it.each([
  ['the office to the worker', COORDINATOR_ID, WORKER_ID, true],
  ['the worker to the office', WORKER_ID, COORDINATOR_ID, true],
  ['the worker, for that worker', WORKER_ID, WORKER_ID, false],
  ['another coordinator, for a coordinator', createUuid(), COORDINATOR_ID, false],
])('determines the direction of a message from %s', (_name, senderId, readerId, expected) => {
  expect(isIncomingMessage(buildMessage({ sender_id: senderId }), readerId)).toBe(expected);
});

describe('findNewIncomingMessage', () => {
  const incomingMessage = buildMessage({ sender_id: COORDINATOR_ID });
  const ownMessage = buildMessage({ sender_id: WORKER_ID });

  it('finds an incoming message that arrived together with an own message', () => {
    expect(findNewIncomingMessage([], [incomingMessage, ownMessage], WORKER_ID)).toBe(
      incomingMessage,
    );
  });

  it('ignores an incoming message that was already cached', () => {
    expect(
      findNewIncomingMessage([incomingMessage], [incomingMessage, ownMessage], WORKER_ID),
    ).toBeUndefined();
  });
});

describe('getMessagePreview', () => {
  it('joins lines', () => {
    expect(getMessagePreview('Running late.\n\nSorry!')).toBe('Running late. Sorry!');
  });

  it('shortens a long message without splitting a surrogate pair', () => {
    expect(getMessagePreview(`a${'😀'.repeat(99)}`)).toBe(`a${'😀'.repeat(59)}…`);
  });
});
