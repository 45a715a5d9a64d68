import { toPlainDate, type PlainDate } from '../utils/plainDates';
import { useNow } from './useNow';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the device's date, and renders again after midnight. */
export function useToday(): PlainDate {
  return toPlainDate(useNow(UPDATE_INTERVAL_MS));
}
