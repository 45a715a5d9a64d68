import { selectRecord, selectRecords, selectRecordsById, type Collection } from '../sync';
import { useAppSelector } from './useAppStore';

/** Returns the replicated records with pending writes applied, in no particular order. */
export function useRecords<Name extends Collection>(collection: Name) {
  return useAppSelector(state => selectRecords(state, collection));
}

export function useRecordsById<Name extends Collection>(collection: Name) {
  return useAppSelector(state => selectRecordsById(state, collection));
}

export function useRecord<Name extends Collection>(
  collection: Name,
  id: string | null | undefined,
) {
  return useAppSelector(state => selectRecord(state, collection, id));
}
