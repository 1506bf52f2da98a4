import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildMessage, COORDINATOR_ID, WORKER_ID } from '../../../dev/testing/api-builders';
import { flushUpdates, renderScreen } from '../../../dev/testing/render-with-store';
import { ConversationScreen } from './ConversationScreen';

const READ_ROUTE = 'POST /threads/:id/read';

function renderConversation() {
  return renderScreen('Conversation', ConversationScreen, { workerId: WORKER_ID });
}

it('marks a message that arrives in the background as read only on resume', async () => {
  const { device, server } = await renderConversation();
  const message = buildMessage({ sender_id: COORDINATOR_ID });
  server.data.messages = [message];
  await flushUpdates(() => device.controls.setState({ lifecycleState: 'background' }));
  await flushUpdates(() => server.publishChange('message', [message.id]));
  await screen.findByText(message.body);
  expect(server.getRequests(READ_ROUTE)).toEqual([]);

  await flushUpdates(() => device.controls.setState({ lifecycleState: 'active' }));

  expect(server.getRequests(READ_ROUTE)[0]?.body).toEqual({ message_id: message.id });
});

it('hides the offline banner while the keyboard is open', async () => {
  const { device } = await renderConversation();
  await flushUpdates(() => device.controls.setState({ isAirplaneMode: true }));
  const event = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 } };

  await flushUpdates(() => DeviceEventEmitter.emit('keyboardDidShow', event));
  expect(screen.queryByText(/You're offline/)).toBeNull();

  await flushUpdates(() => DeviceEventEmitter.emit('keyboardDidHide', event));
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});
