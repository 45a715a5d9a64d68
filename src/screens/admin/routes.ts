import type { RouteTable } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type AdminParams = {
  Admin: undefined;
};

export const adminRoutes: RouteTable<AdminParams> = {
  Admin: { component: UnbuiltScreen, path: 'admin', section: 'Admin', access: 'admins' },
};
