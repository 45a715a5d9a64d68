/** A file on the device. `uri` is valid for `<Image>` and the PDF view until the app restarts. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  /** The destination in the file store. */
  key: string;
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** `status` is the HTTP status, or null if no complete response arrived. */
export class DownloadError extends Error {
  constructor(readonly status: number | null) {
    super(status === null ? 'Download was interrupted' : `Download failed with status ${status}`);
    this.name = 'DownloadError';
  }
}

/**
 * Durable files: the documents directory on the phone and IndexedDB on the web.
 * A key is a relative path with a file extension, such as `<userId>/uploads/<id>.jpg`.
 * Persist the key and never the URI, because iOS moves the directory on an app update.
 */
export interface FileStore {
  /** Copies `file` to `key`, replacing any existing file. */
  storeFile(key: string, file: LocalFile): Promise<LocalFile>;
  getFile(key: string): Promise<LocalFile | null>;
  /** Succeeds if the file is absent. */
  removeFile(key: string): Promise<void>;
  /** Returns the keys of the files directly in `directory`. */
  listKeys(directory: string): Promise<string[]>;
  /** Stores a complete 200 response, or rejects with `DownloadError` and stores nothing. */
  downloadFile(request: DownloadRequest): Promise<LocalFile>;
  /** Adds `file` to a multipart request body. */
  appendToForm(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
  /** Deletes a temporary file from the camera, a picker or the recorder. */
  discardTemporaryFile(file: LocalFile): Promise<void>;
  /** Opens the system's save dialog on the phone and downloads the file on the web. */
  saveFileAs(file: LocalFile, fileName: string): Promise<void>;
}

export interface DocumentPicker {
  /** `extensions` have no dot, such as `['csv', 'xlsx']`. Resolves with null on cancellation. */
  pickDocument(extensions: string[]): Promise<LocalFile | null>;
}
