export { createRecord, deleteRecord, updateRecord, type RecordChange } from './changes';
export { saveDraft, selectDraft } from './drafts';
export { enqueueWrite } from './enqueueWrite';
export type { Collection, RecordOf } from './records';
export { discardWrite, resolveToExistingRecord, retryWrite, withdrawWrite } from './repairWrites';
export * from './selectors';
export { realtimeEventReceived, syncRequested } from './syncSlice';
export { findOrphanedWrites } from './writeOrder';
export type { QueuedWrite, Write } from './writes';
