import type { RouteTable } from '../../navigation';

export type AuthParams = {
  ChangePassword: undefined;
};

export const authRoutes: RouteTable<AuthParams> = {
  ChangePassword: {
    loadComponent: async () => (await import('./ChangePasswordScreen')).ChangePasswordScreen,
    path: 'profile/password',
    section: 'Profile',
    access: 'everyone',
  },
};
