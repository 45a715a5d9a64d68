import { normalizeSearchText } from '../../utils/normalizeSearchText';

/** Returns the rows whose text contains every word of `query`, ignoring case and accents. */
export function searchRows<Row>(
  rows: readonly Row[],
  query: string,
  getText: (row: Row) => string,
): readonly Row[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return rows;
  }
  return rows.filter(row => {
    const text = normalizeSearchText(getText(row));
    return words.every(word => text.includes(word));
  });
}

export function sortByName<Row extends { name: string }>(rows: readonly Row[]): Row[] {
  const collator = new Intl.Collator();
  return [...rows].sort((a, b) => collator.compare(a.name, b.name));
}

/** Counts the rows that name each id. */
export function countByIds<Row>(
  rows: readonly Row[],
  getIds: (row: Row) => (string | null)[],
): Record<string, number | undefined> {
  const counts: Record<string, number | undefined> = {};
  for (const id of rows.flatMap(getIds)) {
    if (id !== null) {
      counts[id] = (counts[id] ?? 0) + 1;
    }
  }
  return counts;
}

/** Returns the entries of `values` that differ from `record`, so that concurrent edits merge. */
export function pickChangedFields<Values extends object>(
  values: Values,
  record: Record<keyof Values, unknown>,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(record[name as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
