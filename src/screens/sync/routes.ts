import type { RouteTable } from '../../navigation';

export type SyncParams = {
  PendingChanges: undefined;
};

export const syncRoutes: RouteTable<SyncParams> = {
  PendingChanges: {
    loadComponent: async () => (await import('./PendingChangesScreen')).PendingChangesScreen,
    path: 'pending-changes',
    section: 'Home',
    access: 'everyone',
  },
};
