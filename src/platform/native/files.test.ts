import {
  diskFiles,
  documentPickerModule,
  fileSystemModule,
} from '../../../testing/native/fakeNativeModules';

import { documentPicker } from './documentPicker';
import { fileStore } from './files';
import { describeFile } from './paths';

const KEY = 'user/documents/deck.pdf';
const REQUEST = { url: 'https://api.example.com/documents/1/file', headers: {}, key: KEY };

function createCacheFile(name: string, content: string) {
  diskFiles.set(`/caches/${name}`, content);
  return describeFile(`/caches/${name}`);
}

function setDownloadResponse(statusCode: number | null) {
  fileSystemModule.downloadFile.mockImplementation(async ({ jobId, toFile }) => {
    diskFiles.set(toFile, 'downloaded');
    fileSystemModule.onDownloadProgress.mock.lastCall?.[0]({
      jobId,
      bytesWritten: 1,
      contentLength: 4,
    });
    if (statusCode === null) {
      throw new Error('Connection reset');
    }
    return { statusCode };
  });
}

describe('fileStore', () => {
  it('stores a file whose name needs percent escapes in the documents directory', async () => {
    await fileStore.storeFile(KEY, await createCacheFile('Añejo 100%.pdf', 'content'));

    expect(await fileStore.getFile(KEY)).toEqual({
      uri: `file:///documents/files/${KEY}`,
      name: 'deck.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 7,
    });
  });

  it('replaces an existing file', async () => {
    await fileStore.storeFile(KEY, await createCacheFile('old.pdf', 'old'));
    await fileStore.storeFile(KEY, await createCacheFile('new.pdf', 'new'));

    expect(diskFiles.get(`/documents/files/${KEY}`)).toBe('new');
  });

  it('lists a finished download but not an interrupted one', async () => {
    diskFiles.set('/documents/files/user/documents/other.pdf.partial', '');
    setDownloadResponse(200);

    await fileStore.downloadFile(REQUEST);

    expect(await fileStore.listKeys('user/documents')).toEqual([KEY]);
  });

  it('reports download progress as a fraction', async () => {
    const onProgress = jest.fn();
    setDownloadResponse(200);

    await fileStore.downloadFile({ ...REQUEST, onProgress });

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  it.each([401, null])('stores nothing when a download ends with status %p', async status => {
    setDownloadResponse(status);

    await expect(fileStore.downloadFile(REQUEST)).rejects.toMatchObject({ status });
    expect(diskFiles.size).toBe(0);
  });

  it('offers a file to the save dialog under the given name', async () => {
    documentPickerModule.writeDocuments.mockResolvedValue([{ uri: 'saved', error: null }]);

    await fileStore.saveFileAs(await createCacheFile('export.csv', 'rows'), 'Key accounts.csv');

    expect(documentPickerModule.writeDocuments).toHaveBeenCalledWith(
      expect.objectContaining({ sourceUris: ['file:///caches/Key%20accounts.csv'] }),
    );
  });
});

describe('documentPicker', () => {
  it('returns a local copy of the picked document', async () => {
    const copy = await createCacheFile('Spring range.pdf', 'content');
    documentPickerModule.pick.mockResolvedValue([
      { uri: 'content://docs/1', name: copy.name, type: 'application/pdf' },
    ]);
    documentPickerModule.keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: copy.uri },
    ]);

    expect(await documentPicker.pickDocument(['pdf'])).toEqual(copy);
  });

  it('resolves with null on cancellation', async () => {
    documentPickerModule.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await documentPicker.pickDocument(['pdf'])).toBeNull();
  });
});
