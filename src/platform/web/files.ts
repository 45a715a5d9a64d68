import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

import { getFileName } from '../fileNames';
import {
  type DocumentPicker,
  DownloadError,
  type DownloadRequest,
  type FileStore,
  type LocalFile,
} from '../interfaces/files';
import { chooseFile, createLocalFile, readBlob } from './blobs';

const DOWNLOAD_STALL_TIMEOUT_MS = 60_000;

interface FileDatabase extends DBSchema {
  files: { key: string; value: Blob };
}

function downloadBlob({ url, headers, onProgress }: DownloadRequest): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const startStallTimer = () => setTimeout(() => request.abort(), DOWNLOAD_STALL_TIMEOUT_MS);
    let stallTimer = startStallTimer();

    request.addEventListener('progress', event => {
      clearTimeout(stallTimer);
      stallTimer = startStallTimer();
      if (event.lengthComputable) {
        onProgress?.(event.loaded / event.total);
      }
    });
    request.addEventListener('loadend', () => {
      clearTimeout(stallTimer);
      if (request.status === 200) {
        resolve(request.response);
      } else {
        reject(new DownloadError(request.status || null));
      }
    });
    request.open('GET', url);
    request.responseType = 'blob';
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.send();
  });
}

export function createFileStore(): FileStore {
  let connection: Promise<IDBPDatabase<FileDatabase>> | undefined;
  // Each key has one object URL, so that repeated reads do not leak URLs or reload images.
  const openFiles = new Map<string, LocalFile>();

  function getDatabase() {
    connection ??= openDB<FileDatabase>('caskline-files', 1, {
      upgrade: database => database.createObjectStore('files'),
    });
    return connection;
  }

  function openFile(key: string, blob: Blob): LocalFile {
    const file = openFiles.get(key) ?? createLocalFile(blob, getFileName(key));
    openFiles.set(key, file);
    return file;
  }

  function closeFile(key: string) {
    const file = openFiles.get(key);
    if (file) {
      URL.revokeObjectURL(file.uri);
      openFiles.delete(key);
    }
  }

  async function storeBlob(key: string, blob: Blob): Promise<LocalFile> {
    await (await getDatabase()).put('files', blob, key);
    closeFile(key);
    return openFile(key, blob);
  }

  return {
    storeFile: async (key, file) => storeBlob(key, await readBlob(file)),
    downloadFile: async request => storeBlob(request.key, await downloadBlob(request)),
    async getFile(key) {
      const blob = await (await getDatabase()).get('files', key);
      return blob ? openFile(key, blob) : null;
    },
    async removeFile(key) {
      await (await getDatabase()).delete('files', key);
      closeFile(key);
    },
    async listKeys(directory) {
      const keys = await (await getDatabase()).getAllKeys('files');
      return keys.filter(key => key === `${directory}/${getFileName(key)}`);
    },
    async appendToForm(form, fieldName, file) {
      form.append(fieldName, new File([await readBlob(file)], file.name, { type: file.mimeType }));
    },
    discardTemporaryFile: async file => URL.revokeObjectURL(file.uri),
    async saveFileAs(file, fileName) {
      // A separate URL stays valid if the caller removes `file` before the download starts.
      const href = URL.createObjectURL(await readBlob(file));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STALL_TIMEOUT_MS);
    },
  };
}

export const documentPicker: DocumentPicker = {
  async pickDocument(extensions) {
    const file = await chooseFile(extensions.map(extension => `.${extension}`).join(','));
    return file && createLocalFile(file, file.name);
  },
};
