import type { RouteTable } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type CallsParams = {
  Calls: undefined;
};

export const callsRoutes: RouteTable<CallsParams> = {
  Calls: { component: UnbuiltScreen, path: 'calls', section: 'Calls', access: 'everyone' },
};
