import { createRetryingJob } from './createRetryingJob';

function createJob(run: () => Promise<void>) {
  const controller = new AbortController();
  const random = { createId: () => '', getFraction: () => 1 };
  const job = createRetryingJob({ run, random, signal: controller.signal, onStarted() {}, onFinished() {} });
  return { job, controller };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('runs once more for any number of triggers during a run', async () => {
  const run = jest.fn(async () => {});
  const { job } = createJob(run);

  await Promise.all([job.trigger(), job.trigger(), job.trigger()]);

  expect(run).toHaveBeenCalledTimes(2);
});

test('doubles the delay after each failure', async () => {
  const runTimes: number[] = [];
  const { job } = createJob(async () => {
    runTimes.push(Date.now());
    throw new Error('failed');
  });

  await job.trigger();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(runTimes).toEqual([0, 1_000, 3_000, 7_000]);
});

test('does not retry after the signal aborts', async () => {
  const run = jest.fn().mockRejectedValue(new Error('failed'));
  const { job, controller } = createJob(run);
  await job.trigger();

  controller.abort();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(run).toHaveBeenCalledTimes(1);
});
