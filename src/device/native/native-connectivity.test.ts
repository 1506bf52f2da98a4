import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNativeConnectivity } from './native-connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it("tests reachability against the app's own server", () => {
  createNativeConnectivity('https://api.example.org');

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.example.org/health',
    useNativeReachability: false,
  });
});

it('reports only changes between known statuses', () => {
  const listener = jest.fn();
  createNativeConnectivity('https://api.example.org').addStatusListener(listener);
  const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];

  for (const isInternetReachable of [undefined, null, true, true, false, null, false, true]) {
    emitState?.({ isInternetReachable } as NetInfoState);
  }

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
