import type { RouteTable } from '../../navigation';
import { ProfileScreen } from './ProfileScreen';

export type ProfileParams = {
  Profile: undefined;
};

export const profileRoutes: RouteTable<ProfileParams> = {
  Profile: { component: ProfileScreen, path: 'profile', section: 'Profile', access: 'everyone' },
};
