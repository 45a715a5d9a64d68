import type { FileStore } from '../platform';
import type { QueuedWrite } from './writes';

/** Deletes the files of writes that have left the queue. */
export async function removeUploadFiles(writes: QueuedWrite[], files: FileStore): Promise<void> {
  for (const { request } of writes) {
    if ('upload' in request) {
      await files.removeFile(request.upload.file.key);
    }
  }
}
