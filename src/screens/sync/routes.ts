import type { RouteTable } from '../../navigation';
import { PendingChangesScreen } from './PendingChangesScreen';

export type SyncParams = {
  PendingChanges: undefined;
};

export const syncRoutes: RouteTable<SyncParams> = {
  PendingChanges: {
    component: PendingChangesScreen,
    path: 'pending-changes',
    section: 'Home',
    access: 'everyone',
  },
};
