const BASE_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential delay, jittered to between 50% and 100% of its nominal value. */
export function getBackoffDelayMs(failureCount: number): number {
  const nominalDelayMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (failureCount - 1));
  return nominalDelayMs * (0.5 + Math.random() / 2);
}
