import type { RouteTable } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type AuthParams = {
  ChangePassword: undefined;
};

export const authRoutes: RouteTable<AuthParams> = {
  ChangePassword: {
    component: UnbuiltScreen,
    path: 'profile/password',
    section: 'Profile',
    access: 'everyone',
  },
};
