import { coalesceRuns } from './coalesceRuns';

test('calls made during a run share one run after it', async () => {
  const steps = [];
  const laterRuns = [];
  const requestRun = coalesceRuns(async () => {
    steps.push('start');
    if (laterRuns.length === 0) laterRuns.push(requestRun(null), requestRun(null));
    await Promise.resolve();
    steps.push('end');
  });

  await requestRun(null);
  await Promise.all(laterRuns);

  expect(steps).toEqual(['start', 'end', 'start', 'end']);
});

test('runs again after a failure', async () => {
  const requestRun = coalesceRuns(jest.fn(async () => {}).mockRejectedValueOnce(new Error('first run')));

  await expect(requestRun(null)).rejects.toThrow('first run');

  await expect(requestRun(null)).resolves.toBeUndefined();
});
