import type { RouteTable } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type DocumentsParams = {
  Documents: undefined;
};

export const documentsRoutes: RouteTable<DocumentsParams> = {
  Documents: {
    component: UnbuiltScreen,
    path: 'documents',
    section: 'Documents',
    access: 'everyone',
  },
};
