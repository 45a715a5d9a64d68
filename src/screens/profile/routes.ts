import type { RouteTable } from '../../navigation';

export type ProfileParams = {
  Profile: undefined;
};

export const profileRoutes: RouteTable<ProfileParams> = {
  Profile: {
    loadComponent: async () => (await import('./ProfileScreen')).ProfileScreen,
    path: 'profile',
    section: 'Profile',
    access: 'everyone',
  },
};
