import { getMimeType } from '../fileNames';
import type { LocalFile } from '../interfaces/files';

export function createLocalFile(blob: Blob, name: string): LocalFile {
  const mimeType = blob.type || getMimeType(name);
  return { uri: URL.createObjectURL(blob), name, mimeType, sizeBytes: blob.size };
}

export async function readBlob(file: LocalFile): Promise<Blob> {
  const response = await fetch(file.uri);
  return response.blob();
}

/** Opens the browser's file dialog. `accept` has the syntax of the `<input>` attribute. */
export function chooseFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  // Safari can collect a detached input while its dialog is open.
  document.body.append(input);
  return new Promise(resolve => {
    function handleClose() {
      resolve(input.files?.[0] ?? null);
      input.remove();
    }
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}
