import type { AppThunk } from '../../store';
import { selectRecords } from '../../sync';
import { selectCurrentUser } from '../auth/identitySlice';
import { downloadFile, removeOtherFiles, type RemoteFile } from '../downloads/downloads';
import { filterDocuments, isPdf, type SalesDocument } from './documents';

const DIRECTORY = 'documents';

export function getDocumentFile(document: SalesDocument): RemoteFile {
  const path = `${DIRECTORY}/${document.id}.${isPdf(document) ? 'pdf' : 'jpg'}`;
  return { url: `/documents/${document.id}/file`, path };
}

export function getDocumentThumbnail({ id }: SalesDocument): RemoteFile {
  return { url: `/documents/${id}/thumbnail`, path: `${DIRECTORY}/${id}-thumbnail.jpg` };
}

/** Deletes the files of removed documents, and downloads a field rep's pitchbooks one by one. */
export function syncDocumentFiles(): AppThunk {
  return async (dispatch, getState) => {
    const documents = filterDocuments(selectRecords(getState(), 'documents'), {});
    await dispatch(
      removeOtherFiles(
        DIRECTORY,
        documents.map(document => document.id),
      ),
    );
    if (selectCurrentUser(getState()).role !== 'field') {
      return;
    }
    for (const pitchbook of documents.filter(document => document.kind === 'pitchbook')) {
      await dispatch(downloadFile(getDocumentThumbnail(pitchbook)));
      await dispatch(downloadFile(getDocumentFile(pitchbook)));
    }
  };
}
