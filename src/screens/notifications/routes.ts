import type { RouteTable } from '../../navigation';
import { NotificationsScreen } from './NotificationsScreen';

export type NotificationsParams = {
  Notifications: undefined;
};

export const notificationsRoutes: RouteTable<NotificationsParams> = {
  Notifications: {
    component: NotificationsScreen,
    path: 'notifications',
    section: 'Home',
    access: 'everyone',
  },
};
