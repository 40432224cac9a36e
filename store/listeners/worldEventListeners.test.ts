import { flushBackgroundWork } from '@/test/support/backgroundWork';
import { startStore } from '@/test/support/startStore';

test('launch prefetches today and the next seven days', async () => {
  const { services } = await startStore({ today: '2026-12-28' });
  await flushBackgroundWork();

  const monthDays = services.worldEvents.getEvents.mock.calls.map(([monthDay]) => monthDay);
  expect(monthDays).toEqual(['12-28', '12-29', '12-30', '12-31', '01-01', '01-02', '01-03', '01-04']);
});
