import type { RouteTable } from '../../navigation';
import { AccountSalesScreen } from './AccountSalesScreen';

export type SalesParams = {
  AccountSales: { accountId: string };
};

export const salesRoutes: RouteTable<SalesParams> = {
  AccountSales: {
    component: AccountSalesScreen,
    path: 'accounts/:accountId/sales',
    section: 'Accounts',
    access: 'everyone',
  },
};
