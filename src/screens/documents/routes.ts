import type { RouteTable } from '../../navigation';

export type DocumentsParams = {
  Documents: { marketId?: string } | undefined;
  DocumentViewer: { documentId: string };
  DocumentForm: { documentId?: string } | undefined;
};

export const documentsRoutes: RouteTable<DocumentsParams> = {
  Documents: {
    loadComponent: async () => (await import('./DocumentsScreen')).DocumentsScreen,
    path: 'documents',
    section: 'Documents',
    access: 'everyone',
  },
  DocumentViewer: {
    loadComponent: async () => (await import('./DocumentViewerScreen')).DocumentViewerScreen,
    path: 'documents/:documentId',
    section: 'Documents',
    access: 'everyone',
  },
  DocumentForm: {
    loadComponent: async () => (await import('./DocumentFormScreen')).DocumentFormScreen,
    path: 'documents/form',
    section: 'Documents',
    access: 'admins',
  },
};
