import type { RecordOf } from '../../sync';

export type Account = RecordOf<'accounts'>;
export type Contact = RecordOf<'contacts'>;

export const CHANNELS = ['off_premise', 'on_premise'] as const satisfies Account['channel'][];
export const TIERS = ['A', 'B', 'C'] as const satisfies Account['tier'][];

/** True if the coordinates are the center of a postal code, city or market. */
export function hasApproximateLocation({
  locationPrecision,
}: Pick<Account, 'locationPrecision'>): boolean {
  return locationPrecision !== 'exact' && locationPrecision !== 'address';
}
