import moment from 'moment';

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and string order is date order. */
export type PlainDate = string;

const PLAIN_DATE_FORMAT = 'YYYY-MM-DD';
export const DAYS_PER_WEEK = 7;

/** Returns the date of `instant` in the device's time zone. */
export function toPlainDate(instant: string | number): PlainDate {
  return moment(instant).format(PLAIN_DATE_FORMAT);
}

export function isPlainDate(value: string | undefined): value is PlainDate {
  return moment(value, PLAIN_DATE_FORMAT, true).isValid();
}

export function addDays(date: PlainDate, dayCount: number): PlainDate {
  return moment.utc(date).add(dayCount, 'days').format(PLAIN_DATE_FORMAT);
}

export function listSevenDays(firstDate: PlainDate): PlainDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(firstDate, index));
}

/** Returns Monday to Sunday of the week that contains `date`, in every locale. */
export function listWeekDates(date: PlainDate): PlainDate[] {
  return listSevenDays(moment.utc(date).startOf('isoWeek').format(PLAIN_DATE_FORMAT));
}

const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the date of `instant` in the IANA `timeZone`, or the device's if it is undefined. */
export function toZonedDate(instant: string | number, timeZone: string | undefined): PlainDate {
  if (timeZone === undefined) return toPlainDate(instant);
  const dateFormat =
    dateFormatsByTimeZone.get(timeZone) ?? new Intl.DateTimeFormat('en-US', { timeZone });
  dateFormatsByTimeZone.set(timeZone, dateFormat);
  return moment.utc(dateFormat.format(new Date(instant)), 'M/D/YYYY').format(PLAIN_DATE_FORMAT);
}
