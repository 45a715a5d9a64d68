import type { RouteTable } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type ImportsParams = {
  Imports: undefined;
};

export const importsRoutes: RouteTable<ImportsParams> = {
  Imports: { component: UnbuiltScreen, path: 'admin/imports', section: 'Admin', access: 'admins' },
};
