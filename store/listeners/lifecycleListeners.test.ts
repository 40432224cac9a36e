import { createFakeClock } from '@/test/fakes/createFakeClock';
import { prepareServices } from '@/test/support/prepareServices';
import { startStore } from '@/test/support/startStore';

async function startAt(isoTime, timeZone) {
  const services = await prepareServices({ services: { clock: createFakeClock(isoTime, timeZone) } });
  jest.useFakeTimers();
  const { store } = await startStore({ services });
  return { services, getToday: () => store.getState().today.date };
}

afterEach(() => jest.useRealTimers());

test('today changes at local midnight', async () => {
  const { services, getToday } = await startAt('2027-06-14T21:59:30Z', 'Europe/Berlin');

  services.clock.advanceTime(30_000);
  jest.advanceTimersByTime(30_000);

  expect(getToday()).toBe('2027-06-15');
});

test('today changes on resuming the next morning', async () => {
  const { services, getToday } = await startAt('2027-06-14T23:50:00Z', 'UTC');
  services.lifecycle.emit('background');

  services.clock.setTime('2027-06-15T07:00:00Z');
  services.lifecycle.emit('active');

  expect(getToday()).toBe('2027-06-15');
});

test('today follows a time-zone change within a minute', async () => {
  const { services, getToday } = await startAt('2027-06-14T20:00:00Z', 'Europe/London');

  services.clock.setTimeZone('Pacific/Auckland');
  jest.advanceTimersByTime(60_000);

  expect(getToday()).toBe('2027-06-15');
});
