import type { RouteTable } from '../../navigation';
import { ShelfResultScreen } from './result/ShelfResultScreen';
import { VisitShelfScreen } from './VisitShelfScreen';

export type ShelfParams = {
  VisitShelf: { visitId: string };
  ShelfResult: { photoId: string };
};

export const shelfRoutes: RouteTable<ShelfParams> = {
  VisitShelf: {
    component: VisitShelfScreen,
    path: 'visits/:visitId/shelf',
    section: 'Accounts',
    access: 'everyone',
  },
  ShelfResult: {
    component: ShelfResultScreen,
    path: 'shelf-photos/:photoId',
    section: 'Accounts',
    access: 'everyone',
  },
};
