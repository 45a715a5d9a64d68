import type { RouteTable } from '../../navigation';
import { VisitScreen } from './VisitScreen';

export type VisitsParams = {
  Visit: { visitId: string };
};

export const visitsRoutes: RouteTable<VisitsParams> = {
  Visit: {
    component: VisitScreen,
    path: 'visits/:visitId',
    section: 'Accounts',
    access: 'everyone',
  },
};
