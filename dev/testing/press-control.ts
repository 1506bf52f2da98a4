import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './render-with-store';

/** Waits for an enabled control, presses it, and waits for the resulting requests and renders. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await flushUpdates(() => fireEvent.press(control));
}
