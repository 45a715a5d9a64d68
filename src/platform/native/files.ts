import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readDir,
} from '@dr.pogodin/react-native-fs';
import { saveDocuments } from '@react-native-documents/picker';

import { DownloadError, type DownloadRequest, type FileStore } from '../interfaces/files';
import { ignoreCancellation } from './documentPicker';
import { convertToPath, convertToUri, describeFile, removePath } from './paths';

const PARTIAL_SUFFIX = '.partial';
const DOWNLOAD_STALL_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_MS = 250;

function getPath(key: string): string {
  return `${DocumentDirectoryPath}/files/${key}`;
}

/** Writes beside the destination and then renames, so that a crash leaves no truncated file. */
async function writeAtomically(key: string, writeFile: (path: string) => Promise<void>) {
  const path = getPath(key);
  const partialPath = path + PARTIAL_SUFFIX;
  await mkdir(path.slice(0, path.lastIndexOf('/')), { NSURLIsExcludedFromBackupKey: true });
  // iOS neither copies nor moves onto an existing file.
  await removePath(partialPath);
  try {
    await writeFile(partialPath);
    await removePath(path);
    await moveFile(partialPath, path);
  } finally {
    await removePath(partialPath);
  }
  return describeFile(path);
}

async function downloadToPath({ url, headers, onProgress }: DownloadRequest, path: string) {
  const { promise } = downloadFile({
    fromUrl: url,
    toFile: path,
    headers,
    cacheable: false,
    connectionTimeout: DOWNLOAD_STALL_TIMEOUT_MS,
    readTimeout: DOWNLOAD_STALL_TIMEOUT_MS,
    progressInterval: PROGRESS_INTERVAL_MS,
    progress({ bytesWritten, contentLength }) {
      if (contentLength > 0) {
        onProgress?.(bytesWritten / contentLength);
      }
    },
  });
  const result = await promise.catch(() => null);
  if (result?.statusCode !== 200) {
    throw new DownloadError(result?.statusCode ?? null);
  }
}

export const fileStore: FileStore = {
  storeFile: (key, file) => writeAtomically(key, path => copyFile(convertToPath(file.uri), path)),
  downloadFile: request => writeAtomically(request.key, path => downloadToPath(request, path)),
  getFile: async key => ((await exists(getPath(key))) ? describeFile(getPath(key)) : null),
  removeFile: key => removePath(getPath(key)),
  async listKeys(directory) {
    const entries = (await exists(getPath(directory))) ? await readDir(getPath(directory)) : [];
    return entries
      .filter(entry => entry.isFile() && !entry.name.endsWith(PARTIAL_SUFFIX))
      .map(entry => `${directory}/${entry.name}`);
  },
  async appendToForm(form, fieldName, { uri, name, mimeType }) {
    form.append(fieldName, { uri, name, type: mimeType });
  },
  discardTemporaryFile: file => removePath(convertToPath(file.uri)),
  async saveFileAs(file, fileName) {
    // iOS ignores the `fileName` option and proposes the source file's name.
    const path = `${CachesDirectoryPath}/${fileName.replaceAll('/', '-')}`;
    await removePath(path);
    await copyFile(convertToPath(file.uri), path);
    const options = { fileName, mimeType: file.mimeType, copy: true };
    const results = await saveDocuments({ ...options, sourceUris: [convertToUri(path)] })
      .catch(ignoreCancellation)
      .finally(() => removePath(path));
    if (results?.[0].error) {
      throw new Error(`Saving ${fileName} failed: ${results[0].error}`);
    }
  },
};
