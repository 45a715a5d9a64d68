import type { RouteTable } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type ObjectivesParams = {
  Objectives: undefined;
  TeamVisits: undefined;
};

export const objectivesRoutes: RouteTable<ObjectivesParams> = {
  Objectives: {
    component: UnbuiltScreen,
    path: 'objectives',
    section: 'Objectives',
    access: 'everyone',
  },
  TeamVisits: {
    component: UnbuiltScreen,
    path: 'team-visits',
    section: 'TeamVisits',
    access: 'managers',
  },
};
