import { addDays, DAYS_PER_WEEK, type PlainDate } from '../../utils/plainDates';
import { countFreeSlots, getDayStops, hasStopAt, type Plan } from './stops';

const SKIP_REASONS = ['archived', 'duplicate', 'dayPast', 'dayFull'] as const;

export interface WeekCopy {
  days: { date: PlainDate; accountIds: string[] }[];
  copiedCount: number;
  /** The names of the accounts that were not copied. */
  skippedNames: Record<(typeof SKIP_REASONS)[number], string[]>;
}

export function listSkipReasons({ skippedNames }: WeekCopy) {
  return SKIP_REASONS.filter(reason => skippedNames[reason].length > 0);
}

/** Works out which of the previous week's stops can be appended to each of `weekDates`. */
export function prepareWeekCopy(plan: Plan, weekDates: PlainDate[], today: PlainDate): WeekCopy {
  const copy: WeekCopy = {
    days: [],
    copiedCount: 0,
    skippedNames: { archived: [], duplicate: [], dayPast: [], dayFull: [] },
  };
  for (const date of weekDates) {
    const existingStops = getDayStops(plan, date);
    const accountIds: string[] = [];
    for (const { account } of getDayStops(plan, addDays(date, -DAYS_PER_WEEK))) {
      if (account.archived) {
        copy.skippedNames.archived.push(account.name);
      } else if (hasStopAt(existingStops, account.id)) {
        copy.skippedNames.duplicate.push(account.name);
      } else if (date < today) {
        copy.skippedNames.dayPast.push(account.name);
      } else if (accountIds.length >= countFreeSlots(existingStops)) {
        copy.skippedNames.dayFull.push(account.name);
      } else {
        accountIds.push(account.id);
      }
    }
    copy.days.push({ date, accountIds });
    copy.copiedCount += accountIds.length;
  }
  return copy;
}
