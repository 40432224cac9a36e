import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './createConnectivity';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

const reportState = (state) => jest.mocked(NetInfo.addEventListener).mock.lastCall[0](state);

test("turns off NetInfo's request to a third-party host", () => {
  createConnectivity();

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('reports each change once, and counts a LAN without internet as online', () => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  reportState({ isConnected: false });
  reportState({ isConnected: false });
  reportState({ isConnected: true, isInternetReachable: false });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
