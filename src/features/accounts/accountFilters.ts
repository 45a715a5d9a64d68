import { z } from 'zod';

import { CHANNELS, TIERS } from './types';
import { VISIT_STATUSES } from './visitStatus';

const idListSchema = z.array(z.string()).catch([]);

const accountFiltersSchema = z.object({
  marketIds: idListSchema,
  distributorIds: idListSchema,
  supplierIds: idListSchema,
  ownerIds: idListSchema,
  channels: z.array(z.enum(CHANNELS)).catch([]),
  tiers: z.array(z.enum(TIERS)).catch([]),
  statuses: z.array(z.enum(VISIT_STATUSES)).catch([]),
  notVisitedDays: z.number().int().positive().nullable().catch(null),
  isArchived: z.boolean().catch(false),
});

/** An account must match every field that is set, and any one value within a list. */
export type AccountFilters = z.infer<typeof accountFiltersSchema>;

/** Reads saved criteria, which another app version may have written. An invalid field is unset. */
export function parseAccountFilters(criteria: object): AccountFilters {
  return accountFiltersSchema.parse(criteria);
}

export const EMPTY_FILTERS = parseAccountFilters({});

export function countActiveFilters(filters: AccountFilters): number {
  return Object.values(filters).filter(value => (Array.isArray(value) ? value.length > 0 : value))
    .length;
}
