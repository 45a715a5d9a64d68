import type { Survey } from '../../features/surveys/surveys';
import { useRecords } from '../../hooks';

/** Returns the active surveys by title, then the closed ones. */
export function useSortedSurveys(): Survey[] {
  return [...useRecords('surveys')].sort(
    (first, second) =>
      Number(second.active) - Number(first.active) || first.title.localeCompare(second.title),
  );
}
