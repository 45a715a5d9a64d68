import type { RouteTable } from '../../navigation';
import { ChangePasswordScreen } from './ChangePasswordScreen';

export type AuthParams = {
  ChangePassword: undefined;
};

export const authRoutes: RouteTable<AuthParams> = {
  ChangePassword: {
    component: ChangePasswordScreen,
    path: 'profile/password',
    section: 'Profile',
    access: 'everyone',
  },
};
