import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './render-with-store';

export function fillField(label: string, text: string): Promise<void> {
  return flushUpdates(() => fireEvent.changeText(screen.getByLabelText(label), text));
}
