import type { RouteTable } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type VisitsParams = {
  Visit: { visitId: string };
};

export const visitsRoutes: RouteTable<VisitsParams> = {
  Visit: {
    component: UnbuiltScreen,
    path: 'visits/:visitId',
    section: 'Accounts',
    access: 'everyone',
  },
};
