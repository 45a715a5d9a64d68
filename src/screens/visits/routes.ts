import type { RouteTable } from '../../navigation';

export type VisitsParams = {
  Visit: { visitId: string };
};

export const visitsRoutes: RouteTable<VisitsParams> = {
  Visit: {
    loadComponent: async () => (await import('./VisitScreen')).VisitScreen,
    path: 'visits/:visitId',
    section: 'Accounts',
    access: 'everyone',
  },
};
