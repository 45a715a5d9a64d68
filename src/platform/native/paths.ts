import { exists, stat, unlink } from '@dr.pogodin/react-native-fs';

import { getFileName, getMimeType } from '../fileNames';
import type { LocalFile } from '../interfaces/files';

const FILE_SCHEME = 'file://';

/** react-native-fs strips the scheme but does not decode percent escapes. */
export function convertToPath(uri: string): string {
  return decodeURIComponent(uri.replace(FILE_SCHEME, ''));
}

export function convertToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export async function describeFile(path: string): Promise<LocalFile> {
  const name = getFileName(path);
  const { size } = await stat(path);
  return { uri: convertToUri(path), name, mimeType: getMimeType(name), sizeBytes: size };
}

export async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
