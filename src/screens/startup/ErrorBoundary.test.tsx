import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeCrashReporter } from '../../../dev/fakes/fake-crash-reporter';
import { renderWithStore } from '../../../dev/testing/render-with-store';
import { ErrorBoundary } from './ErrorBoundary';

async function renderBrokenContent() {
  jest.spyOn(console, 'error').mockImplementation();
  const crashReporter = createFakeCrashReporter();
  const content = { isBroken: true };
  function Content() {
    if (content.isBroken) {
      throw new Error('Render failed.');
    }
    return <Text>Recovered</Text>;
  }
  await renderWithStore(
    <ErrorBoundary crashReporter={crashReporter}>
      <Content />
    </ErrorBoundary>,
  );
  return { crashReporter, content };
}

it('reports a render error', async () => {
  const { crashReporter } = await renderBrokenContent();

  expect(crashReporter.getReportedErrors()).toEqual([new Error('Render failed.')]);
});

it('renders the content again on a restart', async () => {
  const { content } = await renderBrokenContent();

  content.isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Restart Doorstep' }));

  expect(screen.getByText('Recovered')).toBeVisible();
});
