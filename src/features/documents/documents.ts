import type { RecordOf } from '../../sync';
import { normalizeSearchText } from '../../utils/normalizeSearchText';
import { appliesToMarket } from '../interactions/interactions';

export type SalesDocument = RecordOf<'documents'>;

export const DOCUMENT_KINDS = ['pitchbook', 'sell_sheet', 'other'] as const;

export interface DocumentFilter {
  searchText?: string;
  supplierId?: string | null;
  marketId?: string | null;
}

export function isPdf(document: SalesDocument): boolean {
  return document.contentType === 'application/pdf';
}

/** Returns the current documents that match `filter`, by title. */
export function filterDocuments(
  documents: readonly SalesDocument[],
  { searchText = '', supplierId, marketId }: DocumentFilter,
): SalesDocument[] {
  const query = normalizeSearchText(searchText);
  return documents
    .filter(document => !document.archived)
    .filter(document => !supplierId || document.supplierId === supplierId)
    .filter(document => !marketId || appliesToMarket(document, marketId))
    .filter(document => normalizeSearchText(document.title).includes(query))
    .sort((first, second) => first.title.localeCompare(second.title));
}
