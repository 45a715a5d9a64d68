import type { RouteTable } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type SyncParams = {
  PendingChanges: undefined;
};

export const syncRoutes: RouteTable<SyncParams> = {
  PendingChanges: {
    component: UnbuiltScreen,
    path: 'pending-changes',
    section: 'Home',
    access: 'everyone',
  },
};
