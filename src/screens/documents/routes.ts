import type { RouteTable } from '../../navigation';
import { DocumentFormScreen } from './DocumentFormScreen';
import { DocumentsScreen } from './DocumentsScreen';
import { DocumentViewerScreen } from './DocumentViewerScreen';

export type DocumentsParams = {
  Documents: { marketId?: string } | undefined;
  DocumentViewer: { documentId: string };
  DocumentForm: { documentId?: string } | undefined;
};

export const documentsRoutes: RouteTable<DocumentsParams> = {
  Documents: {
    component: DocumentsScreen,
    path: 'documents',
    section: 'Documents',
    access: 'everyone',
  },
  DocumentViewer: {
    component: DocumentViewerScreen,
    path: 'documents/:documentId',
    section: 'Documents',
    access: 'everyone',
  },
  DocumentForm: {
    component: DocumentFormScreen,
    path: 'documents/form',
    section: 'Documents',
    access: 'admins',
  },
};
