import type { RouteTable } from '../../navigation';

export type VisitsParams = {
  Visit: { visitId: string };
  TeamVisits: undefined;
};

export const visitsRoutes: RouteTable<VisitsParams> = {
  Visit: {
    loadComponent: async () => (await import('./VisitScreen')).VisitScreen,
    path: 'visits/:visitId',
    section: 'Accounts',
    access: 'everyone',
  },
  TeamVisits: {
    loadComponent: async () => (await import('../teamVisits/TeamVisitsScreen')).TeamVisitsScreen,
    path: 'team-visits',
    section: 'TeamVisits',
    access: 'managers',
  },
};
