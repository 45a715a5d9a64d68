import moment from 'moment';
import { z } from 'zod';

/** The server's limits on a report's dates. */
export const EARLIEST_DATE = '2000-01-01';
export const LATEST_DATE = '2075-12-31';
const MAX_RANGE_YEARS = 5;

export const dateRangeSchema = z
  .object({ startDate: z.iso.date(), endDate: z.iso.date() })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: 'dashboards.dates.endBeforeStart',
  })
  .refine(({ startDate, endDate }) => moment(endDate).diff(startDate, 'years') < MAX_RANGE_YEARS, {
    path: ['endDate'],
    message: 'dashboards.dates.tooLong',
  });

export type DateRange = z.infer<typeof dateRangeSchema>;
