import { screen } from '@testing-library/react-native';

import { buildMessageItem } from '../../../dev/testing/outbox-builders';
import { flushUpdates, renderWithStore } from '../../../dev/testing/render-with-store';
import {
  buildErrorResponse,
  createDeferredHandler,
  type RouteHandler,
} from '../../../dev/testing/test-http';
import { enqueueOutboxItems } from '../../redux/outbox/outbox-thunks';
import { SyncBanner } from './SyncBanner';

async function sendTwoMessages(handler: RouteHandler) {
  const { server, store } = await renderWithStore(<SyncBanner />);
  server.setHandler('POST /messages', handler);
  await flushUpdates(() =>
    store.dispatch(enqueueOutboxItems([buildMessageItem(), buildMessageItem()])),
  );
}

it.each<[string, RouteHandler]>([
  ['Offline. 2 updates are saved on this phone.', () => 'timeout'],
  ['2 updates are waiting to be sent.', () => ({ status: 503 })],
  ['2 updates were not sent.', () => buildErrorResponse(400, 'validation_error')],
])('shows "%s"', async (expectedMessage, handler) => {
  await sendTwoMessages(handler);

  expect(screen.getByRole('button', { name: expectedMessage })).toBeVisible();
});

it('shows nothing during a first attempt', async () => {
  await sendTwoMessages(createDeferredHandler().handler);

  expect(screen.queryByRole('button')).toBeNull();
});
