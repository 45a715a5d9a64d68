import type { RouteTable } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type NotificationsParams = {
  Notifications: undefined;
};

export const notificationsRoutes: RouteTable<NotificationsParams> = {
  Notifications: {
    component: UnbuiltScreen,
    path: 'notifications',
    section: 'Home',
    access: 'everyone',
  },
};
