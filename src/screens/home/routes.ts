import type { RouteTable } from '../../navigation';
import { HomeScreen } from './HomeScreen';

export type HomeParams = {
  Home: undefined;
};

export const homeRoutes: RouteTable<HomeParams> = {
  Home: { component: HomeScreen, path: '', section: 'Home', access: 'everyone' },
};
