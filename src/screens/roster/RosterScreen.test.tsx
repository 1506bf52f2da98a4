import { screen } from '@testing-library/react-native';

import { buildCoordinatorProfile } from '../../../dev/testing/api-builders';
import { flushUpdates, renderScreen } from '../../../dev/testing/render-with-store';
import { buildErrorResponse } from '../../../dev/testing/test-http';
import { RosterScreen } from './RosterScreen';

it('reports a failed refresh of a loaded day', async () => {
  const profile = buildCoordinatorProfile();
  const { server } = await renderScreen('Roster', RosterScreen, {}, { profile });
  await screen.findByText('No jobs on this day');
  server.setHandler('GET /job-summaries', () => buildErrorResponse(500, 'server_error'));

  await flushUpdates(() => server.publishChange('job', []));

  expect(await screen.findByText("We couldn't update the roster")).toBeOnTheScreen();
});
