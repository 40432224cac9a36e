export function createFakeClock(initialTime: string, initialTimeZone = 'UTC') {
  let now = Date.parse(initialTime);
  let timeZone = initialTimeZone;
  return {
    now: () => now,
    getTimeZone: () => timeZone,
    setTime: (isoTime: string) => void (now = Date.parse(isoTime)),
    advanceTime: (durationMs: number) => void (now += durationMs),
    setTimeZone: (newTimeZone: string) => void (timeZone = newTimeZone),
  };
}
