import { fireEvent, screen } from '@testing-library/react-native';

import { buildCoordinatorProfile } from '../../../dev/testing/api-builders';
import { pressControl } from '../../../dev/testing/press-control';
import { renderApp } from '../../../dev/testing/render-app';
import { flushUpdates } from '../../../dev/testing/render-with-store';
import {
  buildAnsweredEvent,
  buildExceptionCounts,
  buildFlaggedEvent,
} from '../../../dev/testing/review-builders';
import {
  buildErrorResponse,
  buildPageResponse,
  createDeferredHandler,
} from '../../../dev/testing/test-http';
import { createTestServer } from '../../../dev/testing/test-server';
import { MapSurface } from '../../components/maps/MapSurface';
import type { FlaggedEvent } from '../../services/api/generated/types.gen';
import { CorrectionScreen } from '../record/CorrectionScreen';

async function renderExceptions(events: FlaggedEvent[]) {
  const server = createTestServer();
  let currentEvents = events;
  server.setHandler('GET /exceptions', ({ query }) =>
    buildPageResponse(currentEvents.filter(event => event.review === query.review)),
  );
  server.setHandler('GET /exceptions/counts', () => ({
    status: 200,
    body: buildExceptionCounts(currentEvents),
  }));
  await renderApp({ profile: buildCoordinatorProfile(), server });
  await pressControl(`Review, ${events.length}`, 'tab');
  await screen.findByText('Select');

  async function publishEvents(newEvents: FlaggedEvent[]) {
    currentEvents = newEvents;
    await flushUpdates(() => server.publishChange('exception', []));
  }
  return { server, publishEvents };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 10) });
});

it('mounts one map for the whole list', async () => {
  await renderExceptions([
    buildFlaggedEvent({ lat: null, lng: null }),
    buildFlaggedEvent(),
    buildFlaggedEvent(),
  ]);

  expect(screen.UNSAFE_getAllByType(MapSurface)).toHaveLength(1);
});

it.each(['GET /exceptions', 'GET /exceptions/counts'])(
  'sends the local days of the date filter to %s',
  async route => {
    const { server } = await renderExceptions([buildFlaggedEvent()]);

    await pressControl('Any date');
    await pressControl('Last 7 days', 'radio');

    expect(server.getRequests(route).pop()?.query).toMatchObject({
      from: new Date(2027, 0, 2).toISOString(),
      to: new Date(2027, 0, 9).toISOString(),
    });
  },
);

it('adds an answered query to the badge when a frame arrives', async () => {
  const pendingEvent = buildFlaggedEvent();
  const { publishEvents } = await renderExceptions([pendingEvent]);

  await publishEvents([
    pendingEvent,
    buildAnsweredEvent(),
    buildFlaggedEvent({ review: 'queried' }),
  ]);

  expect(await screen.findByRole('tab', { name: 'Review, 2' })).toBeOnTheScreen();
});

it('shows no replies notice for an unanswered query', async () => {
  const { publishEvents } = await renderExceptions([buildFlaggedEvent()]);

  await publishEvents([buildFlaggedEvent({ review: 'queried' })]);
  await screen.findByRole('tab', { name: 'Queried 1' });

  expect(screen.queryByText(/under Queried/)).toBeNull();
});

it('opens the queried events of all dates from the replies notice', async () => {
  await renderExceptions([buildFlaggedEvent(), buildAnsweredEvent()]);
  await pressControl('Any date');
  await pressControl('Yesterday', 'radio');

  await pressControl(/1 query has a reply/);

  expect(await screen.findByText('At the chemist.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Any date' })).toBeOnTheScreen();
});

it('shows no pending event while the accepted events load', async () => {
  const { server } = await renderExceptions([buildFlaggedEvent()]);
  server.setHandler('GET /exceptions', createDeferredHandler().handler);

  await pressControl('Accepted', 'tab');

  expect(screen.queryByText('Margaret Hale')).toBeNull();
});

it('opens Correction when the server requires one', async () => {
  const event = buildFlaggedEvent({ kind: 'check_out', review_flags: ['outside_time_window'] });
  const { server } = await renderExceptions([event]);
  server.setHandler('POST /events/:id/review', () =>
    buildErrorResponse(409, 'correction_required'),
  );

  await pressControl('Accept');

  expect(screen.UNSAFE_getByType(CorrectionScreen).props.route.params).toEqual({
    jobId: event.job_id,
    workerId: event.worker_id,
    acceptedEventId: event.id,
  });
});

it('reports the events that bulk acceptance skips', async () => {
  const [acceptedEvent, skippedEvent] = [buildFlaggedEvent(), buildFlaggedEvent()];
  const { server } = await renderExceptions([acceptedEvent, skippedEvent]);
  const body = { accepted_ids: [acceptedEvent.id], skipped_ids: [skippedEvent.id] };
  server.setHandler('POST /exceptions/accept', () => ({ status: 200, body }));
  await pressControl('Select');
  await pressControl('Select all');

  await pressControl('Accept 2 selected');

  expect(await screen.findByText(/^1 visit needs its real times/)).toBeOnTheScreen();
});

it('accepts only the selected events that are still listed', async () => {
  const remainingEvent = buildFlaggedEvent();
  const { server, publishEvents } = await renderExceptions([remainingEvent, buildFlaggedEvent()]);
  await pressControl('Select');
  await pressControl('Select all');
  await publishEvents([buildFlaggedEvent(), remainingEvent]);

  await pressControl('Accept 1 selected');

  expect(server.getRequests('POST /exceptions/accept')[0]?.body).toEqual({
    ids: [remainingEvent.id],
  });
});

it('keeps a typed query when its event leaves the list', async () => {
  const { publishEvents } = await renderExceptions([buildFlaggedEvent()]);
  await pressControl('Query');
  fireEvent.changeText(await screen.findByLabelText('Your question'), 'Where were you?');

  await publishEvents([]);

  expect(screen.getByDisplayValue('Where were you?')).toBeOnTheScreen();
});

it.each([
  [100, 0],
  [600, 1],
])(
  'answers Accept, %i ms after a card leaves, with %i requests',
  async (delayMs, expectedCount) => {
    const nextEvent = buildFlaggedEvent();
    const { server, publishEvents } = await renderExceptions([buildFlaggedEvent(), nextEvent]);
    await flushUpdates(() => jest.advanceTimersByTime(1000));
    await publishEvents([nextEvent]);
    await flushUpdates(() => jest.advanceTimersByTime(delayMs));

    await pressControl('Accept');

    expect(server.getRequests('POST /events/:id/review')).toHaveLength(expectedCount);
  },
);
