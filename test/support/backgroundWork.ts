import { act } from '@testing-library/react-native';

/** Lets listeners finish. The fakes and sql.js answer within microtasks. */
export function flushBackgroundWork() {
  return act(() => new Promise<void>((resolve) => setImmediate(resolve)));
}

export async function resumeApplication(services) {
  await act(async () => {
    services.lifecycle.emit('background');
    services.lifecycle.emit('active');
  });
  await flushBackgroundWork();
}
