import { useMemo } from 'react';

import type { Option } from '../components';
import { useRecords } from './useRecords';

type NamedCollection = 'markets' | 'suppliers' | 'distributors' | 'users';

/** Returns select options by name. An inactive record appears only if it is in `selectedIds`. */
export function useRecordOptions(
  collection: NamedCollection,
  selectedIds: readonly (string | null)[] = [],
): Option[] {
  const records = useRecords(collection);
  const sortedRecords = useMemo(
    () => [...records].sort((first, second) => first.name.localeCompare(second.name)),
    [records],
  );
  return sortedRecords
    .filter(
      record =>
        ('active' in record ? record.active : record.status !== 'suspended') ||
        selectedIds.includes(record.id),
    )
    .map(record => ({ value: record.id, label: record.name }));
}
