import type { RouteTable } from '../../navigation';

export type ShelfParams = {
  VisitShelf: { visitId: string };
  ShelfResult: { photoId: string };
};

export const shelfRoutes: RouteTable<ShelfParams> = {
  VisitShelf: {
    loadComponent: async () => (await import('./screens')).VisitShelfScreen,
    path: 'visits/:visitId/shelf',
    section: 'Accounts',
    access: 'everyone',
  },
  ShelfResult: {
    loadComponent: async () => (await import('./screens')).ShelfResultScreen,
    path: 'shelf-photos/:photoId',
    section: 'Accounts',
    access: 'everyone',
  },
};
