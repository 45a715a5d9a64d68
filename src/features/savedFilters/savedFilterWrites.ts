import { z } from 'zod';
import { createRecord, deleteRecord, type RecordOf, type Write } from '../../sync';

export type SavedFilter = RecordOf<'savedFilters'>;

export const savedFilterFormSchema = z.object({
  name: z.string().trim().min(1, 'common.validation.required').max(60, 'common.validation.tooLong'),
});

export function buildCreateFilterWrite(savedFilter: SavedFilter): Write {
  return {
    endpoint: 'createSavedFilter',
    args: { savedFilterCreate: savedFilter },
    changes: [createRecord('savedFilters', savedFilter)],
  };
}

export function buildDeleteFilterWrite(filterId: string): Write {
  return {
    endpoint: 'deleteSavedFilter',
    args: { filterId },
    changes: [deleteRecord('savedFilters', filterId)],
  };
}
