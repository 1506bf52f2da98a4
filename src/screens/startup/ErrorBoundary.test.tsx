import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeCrashReporter } from '../../../dev/fakes/fake-crash-reporter';
import { renderWithStore } from '../../../dev/testing/render-with-store';
import { ErrorBoundary } from './ErrorBoundary';

it('reports a render error and restarts on request', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const crashReporter = createFakeCrashReporter();
  let isBroken = true;
  function Content() {
    if (isBroken) {
      throw new Error('Render failed.');
    }
    return <Text>Recovered</Text>;
  }
  await renderWithStore(
    <ErrorBoundary crashReporter={crashReporter}>
      <Content />
    </ErrorBoundary>,
  );

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Restart Doorstep' }));

  expect(crashReporter.getReportedErrors()).toEqual([new Error('Render failed.')]);
  expect(screen.getByText('Recovered')).toBeVisible();
});
