import type { RouteTable } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type HomeParams = {
  Home: undefined;
};

export const homeRoutes: RouteTable<HomeParams> = {
  Home: { component: UnbuiltScreen, path: '', section: 'Home', access: 'everyone' },
};
