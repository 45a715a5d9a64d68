import type { LocalFile } from '../../platform';
import type { ImportKind, ImportStatus } from '../../services/generatedApi';

export const IMPORT_KINDS = ['accounts', 'products', 'sales'] as const satisfies ImportKind[];
export const IMPORT_EXTENSIONS = ['csv', 'tsv', 'txt', 'gz', 'xlsx'];
const MAX_FILE_BYTES = 250 * 1024 * 1024;

const WORKER_STATUSES = ['reading', 'previewing', 'importing', 'undoing'] as const;
export type WorkerStatus = (typeof WORKER_STATUSES)[number];

/** Returns whether the server is working on the job, so that its status changes by itself. */
export function isWorkerStatus(status: ImportStatus | undefined): status is WorkerStatus {
  return WORKER_STATUSES.some(workerStatus => workerStatus === status);
}

/** Returns whether the job has changed no record, and so can be discarded. */
export function isUnstarted(status: ImportStatus): boolean {
  return status === 'draft' || status === 'previewed' || status === 'failed';
}

export function isFileTooLarge(file: LocalFile): boolean {
  return file.sizeBytes > MAX_FILE_BYTES;
}
