import { useMemo } from 'react';

import { sortByName } from '../../features/admin/listRows';
import { useRecords } from '../../hooks';

export function useSortedRecords<
  Name extends 'users' | 'markets' | 'distributors' | 'suppliers' | 'products',
>(collection: Name) {
  const records = useRecords(collection);
  return useMemo(() => sortByName(records), [records]);
}
