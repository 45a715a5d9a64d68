import { z } from 'zod';
import { CHANNELS, TIERS } from '../accounts/types';
import { CATEGORIES } from '../catalog/categories';
import { SHELF_SECTIONS } from '../shelf/types';
import { CASE_UNITS, DIMENSIONS, RANGE_NAMES, REPORT_NAMES, UNASSIGNED } from './view';

/** A view comes from a URL or a saved filter, so an invalid field is dropped and the rest kept. */
function makeOptional<Schema extends z.ZodType>(schema: Schema) {
  return schema.optional().catch(undefined);
}

const filtersSchema = z.object({
  marketId: makeOptional(z.guid()),
  supplierId: makeOptional(z.guid()),
  distributorId: makeOptional(z.guid().or(z.literal(UNASSIGNED))),
  repId: makeOptional(z.guid().or(z.literal(UNASSIGNED))),
  channel: makeOptional(z.enum(CHANNELS)),
  tier: makeOptional(z.enum(TIERS)),
  category: makeOptional(z.enum(CATEGORIES)),
  brand: makeOptional(z.string().min(1)),
  section: makeOptional(z.enum(SHELF_SECTIONS)),
  caseUnit: makeOptional(z.enum(CASE_UNITS)),
  range: makeOptional(z.enum(RANGE_NAMES)),
  startDate: makeOptional(z.iso.date()),
  endDate: makeOptional(z.iso.date()),
});

const viewSchema = filtersSchema.extend({
  report: makeOptional(z.enum(REPORT_NAMES)),
  groupBy: makeOptional(z.enum(DIMENSIONS)),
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
