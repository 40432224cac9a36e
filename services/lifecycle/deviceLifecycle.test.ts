import { AppState } from 'react-native';

import { deviceLifecycle } from './deviceLifecycle';

test('reports only the states that the app handles', () => {
  const listener = jest.fn();
  deviceLifecycle.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['unknown', 'inactive', 'background', 'extension', 'active'].forEach((state) => emitState(state));

  expect(listener.mock.calls.flat()).toEqual(['inactive', 'background', 'active']);
});
