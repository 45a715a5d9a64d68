import type { RouteTable } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type ProfileParams = {
  Profile: undefined;
};

export const profileRoutes: RouteTable<ProfileParams> = {
  Profile: { component: UnbuiltScreen, path: 'profile', section: 'Profile', access: 'everyone' },
};
