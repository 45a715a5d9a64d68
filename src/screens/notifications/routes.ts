import type { RouteTable } from '../../navigation';

export type NotificationsParams = {
  Notifications: undefined;
};

export const notificationsRoutes: RouteTable<NotificationsParams> = {
  Notifications: {
    loadComponent: async () => (await import('./NotificationsScreen')).NotificationsScreen,
    path: 'notifications',
    section: 'Home',
    access: 'everyone',
  },
};
