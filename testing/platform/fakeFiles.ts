import type { FileStore, LocalFile } from '../../src/platform';
import { getFileName, getMimeType } from '../../src/platform/fileNames';

export interface FakeFileStore extends FileStore {
  storedFiles: Map<string, LocalFile>;
  /** The URIs in the cache directory. Clearing the set simulates the system emptying it. */
  temporaryUris: Set<string>;
  savedFileNames: string[];
  createTemporaryFile(name: string): LocalFile;
}

const FILE_SIZE_BYTES = 1000;

function describeFile(directory: string, path: string): LocalFile {
  return {
    uri: `file:///${directory}/${path}`,
    name: getFileName(path),
    mimeType: getMimeType(path),
    sizeBytes: FILE_SIZE_BYTES,
  };
}

export function createFakeFileStore(): FakeFileStore {
  const storedFiles = new Map<string, LocalFile>();
  const temporaryUris = new Set<string>();
  const savedFileNames: string[] = [];

  function assertExists({ uri }: LocalFile) {
    if (!temporaryUris.has(uri) && ![...storedFiles.values()].some(file => file.uri === uri)) {
      throw new Error(`No file exists at ${uri}`);
    }
  }

  function addFile(key: string): LocalFile {
    const file = describeFile('documents', key);
    storedFiles.set(key, file);
    return file;
  }

  return {
    storedFiles,
    temporaryUris,
    savedFileNames,
    createTemporaryFile(name) {
      const file = describeFile('cache', name);
      temporaryUris.add(file.uri);
      return file;
    },
    async storeFile(key, file) {
      assertExists(file);
      return addFile(key);
    },
    getFile: async key => storedFiles.get(key) ?? null,
    async removeFile(key) {
      storedFiles.delete(key);
    },
    listKeys: async directory =>
      [...storedFiles.keys()].filter(key => key === `${directory}/${getFileName(key)}`),
    async downloadFile({ key, onProgress }) {
      onProgress?.(1);
      return addFile(key);
    },
    async appendToForm(form, fieldName, file) {
      assertExists(file);
      form.append(fieldName, file.uri);
    },
    async discardTemporaryFile(file) {
      temporaryUris.delete(file.uri);
    },
    async saveFileAs(file, fileName) {
      assertExists(file);
      savedFileNames.push(fileName);
    },
  };
}
