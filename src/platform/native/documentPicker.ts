import {
  errorCodes,
  isErrorWithCode,
  isKnownType,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../interfaces/files';
import { convertToPath, describeFile } from './paths';

export function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

/** iOS filters by uniform type identifier and Android by MIME type. */
function getPickerTypes(extension: string): string[] {
  // Android providers label CSV files with either of two MIME types.
  if (extension === 'csv') {
    return [types.csv].flat();
  }
  const { UTType, mimeType } = isKnownType({ kind: 'extension', value: extension });
  return [(Platform.OS === 'ios' ? UTType : mimeType) ?? types.allFiles];
}

export const documentPicker: DocumentPicker = {
  async pickDocument(extensions) {
    const type = extensions.flatMap(getPickerTypes);
    const picked = await pick({ type }).catch(ignoreCancellation);
    if (picked === null) {
      return null;
    }
    // Android returns a content:// URI that is readable only for a short time.
    const [{ uri, name }] = picked;
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: name ?? 'document' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`Copying ${uri} failed: ${copy.copyError}`);
    }
    return describeFile(convertToPath(copy.localUri));
  },
};
