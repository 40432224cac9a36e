const SLOW_RESPONSE_MS = 3_000;

export function simulateDelay(durationMs: number = SLOW_RESPONSE_MS): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}
