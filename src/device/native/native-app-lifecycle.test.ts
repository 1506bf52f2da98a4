import { AppState } from 'react-native';

import { nativeAppLifecycle } from './native-app-lifecycle';

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
] as const)('maps AppState %s to %s', (status, expected) => {
  const listener = jest.fn();
  nativeAppLifecycle.addStateListener(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status);

  expect(listener).toHaveBeenCalledWith(expected);
});
