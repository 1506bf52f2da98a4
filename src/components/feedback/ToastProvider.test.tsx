import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Button } from 'react-native';

import { renderComponent } from '../../../dev/testing/render-component';
import { useToast } from './toast-context';
import { ToastProvider } from './ToastProvider';

function SaveButton() {
  const { showToast } = useToast();
  return <Button title="Save" onPress={() => showToast('Job saved')} />;
}

beforeEach(() => {
  jest.useFakeTimers();
  renderComponent(
    <ToastProvider>
      <SaveButton />
    </ToastProvider>,
  );
  fireEvent.press(screen.getByText('Save'));
});

it('announces the message to screen readers', () => {
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Job saved');
});

it('shows the message until its timeout', () => {
  expect(screen.getByText('Job saved')).toBeOnTheScreen();

  act(() => jest.runOnlyPendingTimers());

  expect(screen.queryByText('Job saved')).toBeNull();
});
