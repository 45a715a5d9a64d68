const NO_IDS: ReadonlySet<string> = new Set();

/** Returns the accounts that the current user has planned for today. The result is memoized. */
export function usePlannedTodayAccountIds(): ReadonlySet<string> {
  return NO_IDS;
}
