import { createRecord, type RecordOf, type Write } from '../../sync';

export type PresentationLog = RecordOf<'presentationLogs'>;

export function buildPresentationWrite(log: PresentationLog): Write {
  const { id, documentId, visitId, seconds, presentedAt } = log;
  return {
    endpoint: 'createPresentationLog',
    args: { presentationLogCreate: { id, documentId, visitId, seconds, presentedAt } },
    changes: [createRecord('presentationLogs', log)],
  };
}

/** Returns the total seconds of each document in the visit, in order of first presentation. */
export function sumSecondsByDocument(logs: readonly PresentationLog[], visitId: string) {
  const secondsByDocumentId = new Map<string, number>();
  logs
    .filter(log => log.visitId === visitId)
    .sort((first, second) => Date.parse(first.presentedAt) - Date.parse(second.presentedAt))
    .forEach(({ documentId, seconds }) => {
      secondsByDocumentId.set(documentId, (secondsByDocumentId.get(documentId) ?? 0) + seconds);
    });
  return secondsByDocumentId;
}
