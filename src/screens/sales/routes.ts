import type { RouteTable } from '../../navigation';

export type SalesParams = {
  AccountSales: { accountId: string };
};

export const salesRoutes: RouteTable<SalesParams> = {
  AccountSales: {
    loadComponent: async () => (await import('./AccountSalesScreen')).AccountSalesScreen,
    path: 'accounts/:accountId/sales',
    section: 'Accounts',
    access: 'everyone',
  },
};
