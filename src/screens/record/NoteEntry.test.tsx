import { screen } from '@testing-library/react-native';

import { buildJob, buildNote } from '../../../dev/testing/api-builders';
import { renderScreen } from '../../../dev/testing/render-with-store';
import { JobDetailScreen } from '../schedule/JobDetailScreen';

it('shows a worker their open concern without Resolve', async () => {
  const job = buildJob({ notes: [buildNote({ concern: 'general' })] });

  await renderScreen('JobDetail', JobDetailScreen, { jobId: job.id }, { jobs: [job] });

  expect(screen.getByText('Not resolved yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resolve' })).toBeNull();
});
