import type { ApiError } from '../services/apiError';
import type { generatedApi } from '../services/generatedApi';
import type { RecordChange } from './changes';

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';

type Endpoints = typeof generatedApi.endpoints;
type ArgsOf<Name extends keyof Endpoints> = Endpoints[Name]['Types']['QueryArg'];

/** A call of a generated endpoint. Only endpoints that accept an idempotency key qualify. */
type EndpointRequest = {
  [Name in keyof Endpoints]: typeof IDEMPOTENCY_HEADER extends keyof ArgsOf<Name>
    ? { endpoint: Name; args: Omit<ArgsOf<Name>, typeof IDEMPOTENCY_HEADER> }
    : never;
}[keyof Endpoints];

/** A multipart POST of one file from the platform's file store. */
export interface Upload {
  url: string;
  fields: Record<string, string>;
  file: { key: string; fieldName: string };
}

type WriteRequest = EndpointRequest | { upload: Upload };

/** The record that a write is about. `collection` need not be a replicated one. */
interface WriteSubject {
  collection: string;
  id: string;
}

/** A write to enqueue. Its subject defaults to the record of its first change. */
export type Write = WriteRequest &
  (
    | { changes: [RecordChange, ...RecordChange[]]; subject?: WriteSubject }
    | { changes?: RecordChange[]; subject: WriteSubject }
  );

/**
 * - `saving`: shown, but not yet in storage.
 * - `pending`: stored and waiting for the server.
 * - `accepted`: acknowledged, and overlaid until a later pull is stored.
 * - `rejected`: refused, and waiting in Needs attention.
 */
type WriteStatus = 'saving' | 'pending' | 'accepted' | 'rejected';

export interface QueuedWrite {
  /** Also the idempotency key. */
  id: string;
  sequence: number;
  createdAt: string;
  status: WriteStatus;
  request: WriteRequest;
  subject: WriteSubject;
  changes: RecordChange[];
  /** The number of 500 responses so far. */
  serverErrorCount: number;
  /** The reason, while `status` is `rejected`. */
  error?: ApiError;
}

/** Each lane sends in its own order, so that a slow upload does not delay records. */
export type Lane = 'records' | 'uploads';

export function getLane(write: QueuedWrite): Lane {
  return 'upload' in write.request ? 'uploads' : 'records';
}
