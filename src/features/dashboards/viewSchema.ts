import { z } from 'zod';
import { CHANNELS, TIERS } from '../accounts/types';
import { CATEGORIES } from '../catalog/categories';
import { SHELF_SECTIONS } from '../shelf/types';
import { CASE_UNITS, DIMENSIONS, RANGE_NAMES, REPORT_NAMES, UNASSIGNED } from './view';

/** A view comes from a URL or a saved filter, so an invalid field is dropped and the rest kept. */
function optional<Schema extends z.ZodType>(schema: Schema) {
  return schema.optional().catch(undefined);
}

const filtersSchema = z.object({
  marketId: optional(z.guid()),
  supplierId: optional(z.guid()),
  distributorId: optional(z.guid().or(z.literal(UNASSIGNED))),
  repId: optional(z.guid().or(z.literal(UNASSIGNED))),
  channel: optional(z.enum(CHANNELS)),
  tier: optional(z.enum(TIERS)),
  category: optional(z.enum(CATEGORIES)),
  brand: optional(z.string().min(1)),
  section: optional(z.enum(SHELF_SECTIONS)),
  caseUnit: optional(z.enum(CASE_UNITS)),
  range: optional(z.enum(RANGE_NAMES)),
  startDate: optional(z.iso.date()),
  endDate: optional(z.iso.date()),
});

const viewSchema = filtersSchema.extend({
  report: optional(z.enum(REPORT_NAMES)),
  groupBy: optional(z.enum(DIMENSIONS)),
});

export type DashboardFilters = z.infer<typeof filtersSchema>;
/** Everything that selects what the dashboard shows. An absent field takes its default. */
export type DashboardView = z.infer<typeof viewSchema>;

export function parseView(value: unknown): DashboardView {
  return viewSchema.catch({}).parse(value);
}

export function parseFilters(value: unknown): DashboardFilters {
  return filtersSchema.catch({}).parse(value);
}
