import { accountsRoutes } from '../screens/accounts/routes';
import { adminRoutes } from '../screens/admin/routes';
import { authRoutes } from '../screens/auth/routes';
import { callsRoutes } from '../screens/calls/routes';
import { dashboardsRoutes } from '../screens/dashboards/routes';
import { documentsRoutes } from '../screens/documents/routes';
import { homeRoutes } from '../screens/home/routes';
import { importsRoutes } from '../screens/imports/routes';
import { insightsRoutes } from '../screens/insights/routes';
import { notificationsRoutes } from '../screens/notifications/routes';
import { objectivesRoutes } from '../screens/objectives/routes';
import { planRoutes } from '../screens/plan/routes';
import { profileRoutes } from '../screens/profile/routes';
import { salesRoutes } from '../screens/sales/routes';
import { shelfRoutes } from '../screens/shelf/routes';
import { surveysRoutes } from '../screens/surveys/routes';
import { syncRoutes } from '../screens/sync/routes';
import { visitsRoutes } from '../screens/visits/routes';
import type { RouteTable } from './RouteTable';
import type { AppParams } from './types';
import { NotFoundScreen } from './UnavailableScreen';

export const ROUTES: RouteTable<AppParams> = {
  ...accountsRoutes,
  ...adminRoutes,
  ...authRoutes,
  ...callsRoutes,
  ...dashboardsRoutes,
  ...documentsRoutes,
  ...homeRoutes,
  ...importsRoutes,
  ...insightsRoutes,
  ...notificationsRoutes,
  ...objectivesRoutes,
  ...planRoutes,
  ...profileRoutes,
  ...salesRoutes,
  ...shelfRoutes,
  ...surveysRoutes,
  ...syncRoutes,
  ...visitsRoutes,
  NotFound: { component: NotFoundScreen, path: '*', section: 'Home', access: 'everyone' },
};

export const ROUTE_NAMES = Object.keys(ROUTES) as (keyof AppParams)[];
