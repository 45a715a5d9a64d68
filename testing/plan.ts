import type { Stop } from '../src/features/plan/stops';
import type { RecordOf } from '../src/sync';
import { buildAccount, buildPlannedVisit } from './records';

export function buildStop(accountFields: Partial<RecordOf<'accounts'>> = {}): Stop {
  const account = buildAccount(accountFields);
  return { ...buildPlannedVisit({ accountId: account.id }), account };
}

/** Returns the records of a day with one stop per name, in order. */
export function buildDayRecords(date: string, accountNames: string[]) {
  const accounts = accountNames.map(name => buildAccount({ name }));
  const plannedVisits = accounts.map(({ id }, order) =>
    buildPlannedVisit({ accountId: id, date, order }),
  );
  return { accounts, plannedVisits };
}
