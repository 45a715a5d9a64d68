import { z } from 'zod';

import type { LocalFile } from '../../platform';
import type { DocumentCreate, DocumentRead } from '../../services/generatedApi';
import { postMultipart } from '../../services/multipart';
import type { AppThunk } from '../../store';
import { DOCUMENT_KINDS } from './documents';

export const DOCUMENT_EXTENSIONS = ['pdf', 'jpg', 'jpeg', 'png'];
export const MAX_DOCUMENT_BYTES = 100 * 1024 * 1024;

const MAX_TITLE_LENGTH = 120;

export const documentFormSchema = z.object({
  title: z
    .string()
    .trim()
    .min(2, 'documents.form.titleTooShort')
    .max(MAX_TITLE_LENGTH, 'common.validation.tooLong'),
  kind: z.enum(DOCUMENT_KINDS),
  supplierId: z.string().nullable(),
  marketIds: z.array(z.string()),
}) satisfies z.ZodType<Omit<DocumentCreate, 'file'>>;

export type DocumentFormValues = z.infer<typeof documentFormSchema>;

/** Turns `solano_spring-2027.pdf` into `solano spring 2027`. */
export function suggestTitle(fileName: string): string {
  const stem = fileName.replace(/\.\w+$/, '');
  return stem
    .replace(/[\s_-]+/g, ' ')
    .trim()
    .slice(0, MAX_TITLE_LENGTH);
}

interface DocumentUpload {
  /** Also the idempotency key, so that a retry after a lost response creates no duplicate. */
  id: string;
  values: DocumentFormValues;
  file: LocalFile;
  onProgress(fraction: number): void;
}

/** Online only. */
export function uploadDocument({ id, values, file, onProgress }: DocumentUpload): AppThunk {
  return async (_dispatch, _getState, { apiClient, platform: { files } }) => {
    const headers = { 'Idempotency-Key': id };
    const request = { url: '/documents', fields: { id, ...values }, file, headers, onProgress };
    await postMultipart<DocumentRead>(request, apiClient, files);
    await files.discardTemporaryFile(file);
  };
}
