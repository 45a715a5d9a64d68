import type { TFunction } from 'i18next';
import moment from 'moment';

/** An instant, or a plain `YYYY-MM-DD` date, which keeps its calendar day in every time zone. */
export type DateInput = string | number | Date;

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
const MILE_REGION_PATTERN = /-(US|GB|PR)$/;

const DATE_STYLES = {
  /** Jan 12 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 12, 2027 */
  medium: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Tuesday, January 12 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Tue, Jan 12 */
  weekdayDate: { weekday: 'short', month: 'short', day: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  dayOfMonth: { day: 'numeric' },
  month: { month: 'short' },
  monthNarrow: { month: 'narrow' },
  monthYear: { month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Creates formatters for `locale` from the parts of `Intl` that Hermes implements. */
export function createFormatters(locale: string, t: TFunction) {
  // Constructing an Intl formatter costs far more than formatting a value.
  const numberFormats = new Map<string, Intl.NumberFormat>();
  const dateFormats = new Map<string, Intl.DateTimeFormat>();

  function applyNumberFormat(value: number, options: Intl.NumberFormatOptions): string {
    const key = JSON.stringify(options);
    const format = numberFormats.get(key) ?? new Intl.NumberFormat(locale, options);
    numberFormats.set(key, format);
    return format.format(value);
  }

  function applyDateFormat(value: DateInput, options: Intl.DateTimeFormatOptions): string {
    const localTime = moment(value);
    // A formatter keeps the time zone of its creation, and the device can change zones.
    const key = JSON.stringify([options, localTime.utcOffset()]);
    const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, options);
    dateFormats.set(key, format);
    return format.format(localTime.toDate());
  }

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    return applyNumberFormat(value, { maximumFractionDigits });
  }

  /** Formats 9,312 as 9.3k and 11,200,000 as 11.2M. */
  function formatCompact(value: number): string {
    if (Math.abs(value) >= 999_950) {
      return t('common.units.millions', { value: formatNumber(value / 1e6, 1) });
    }
    if (Math.abs(value) >= 1000) {
      return t('common.units.thousands', { value: formatNumber(value / 1000, 1) });
    }
    return formatNumber(value, 1);
  }

  /** Formats a `ratio` of 0.38 as 38%. */
  function formatPercent(ratio: number, fractionDigits = 0): string {
    return applyNumberFormat(ratio, {
      style: 'percent',
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  }

  function formatMoney(amount: number, currency: string, fractionDigits = 0): string {
    return applyNumberFormat(amount, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  }

  function formatDistance(meters: number): string {
    const usesMiles = MILE_REGION_PATTERN.test(locale);
    const distance = meters / (usesMiles ? METERS_PER_MILE : 1000);
    if (distance < (usesMiles ? 0.1 : 1)) {
      const value = formatNumber(usesMiles ? meters / METERS_PER_FOOT : meters);
      return t(usesMiles ? 'common.units.feet' : 'common.units.meters', { value });
    }
    const value = formatNumber(distance, distance < 10 ? 1 : 0);
    return t(usesMiles ? 'common.units.miles' : 'common.units.kilometers', { value });
  }

  function formatDuration(seconds: number): string {
    if (seconds < 60) return t('common.units.seconds', { value: Math.round(seconds) });
    const minutes = Math.round(seconds / 60);
    if (minutes < 60) return t('common.units.minutes', { value: minutes });
    return t('common.units.hoursMinutes', {
      hours: Math.floor(minutes / 60),
      minutes: minutes % 60,
    });
  }

  function formatFileSize(byteCount: number): string {
    return byteCount >= 1e6
      ? `${formatNumber(byteCount / 1e6, 1)} MB`
      : `${formatNumber(Math.ceil(byteCount / 1000))} kB`;
  }

  /** Without `style`, includes the year only when it is not the current year. */
  function formatDate(value: DateInput, style?: DateStyle): string {
    const defaultStyle = moment(value).isSame(moment(), 'year') ? 'short' : 'medium';
    return applyDateFormat(value, DATE_STYLES[style ?? defaultStyle]);
  }

  function formatDateRange(start: DateInput, end: DateInput): string {
    return `${formatDate(start)} – ${formatDate(end)}`;
  }

  function formatTime(value: DateInput): string {
    return applyDateFormat(value, { hour: 'numeric', minute: '2-digit' });
  }

  function formatDateTime(value: DateInput): string {
    return `${formatDate(value)}, ${formatTime(value)}`;
  }

  /** Formats the calendar-day offset in lower case: today, yesterday, 12 days ago, in 3 days. */
  function formatRelativeDay(value: DateInput, now: DateInput = Date.now()): string {
    const dayOffset = moment(value).startOf('day').diff(moment(now).startOf('day'), 'days');
    if (dayOffset === 0) return t('common.relative.today');
    if (dayOffset === -1) return t('common.relative.yesterday');
    if (dayOffset === 1) return t('common.relative.tomorrow');
    return dayOffset < 0
      ? t('common.relative.daysAgo', { count: -dayOffset })
      : t('common.relative.inDays', { count: dayOffset });
  }

  return {
    locale,
    formatNumber,
    formatCompact,
    formatPercent,
    formatMoney,
    formatDistance,
    formatDuration,
    formatFileSize,
    formatDate,
    formatDateRange,
    formatTime,
    formatDateTime,
    formatRelativeDay,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
