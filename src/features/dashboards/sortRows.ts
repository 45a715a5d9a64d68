export type SortDirection = 'ascending' | 'descending';

/** Returns a sorted copy of `rows`. Rows without a value come last in both directions. */
export function sortRows<Row>(
  rows: Row[],
  getValue: (row: Row) => string | number | null,
  direction: SortDirection,
  locale: string,
): Row[] {
  const collator = new Intl.Collator(locale, { numeric: true });
  const sign = direction === 'ascending' ? 1 : -1;
  return [...rows].sort((leftRow, rightRow) => {
    const left = getValue(leftRow);
    const right = getValue(rightRow);
    if (left === null || right === null) {
      return Number(left === null) - Number(right === null);
    }
    if (typeof left === 'number' && typeof right === 'number') {
      return sign * (left - right);
    }
    return sign * collator.compare(String(left), String(right));
  });
}
