import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountsParams } from '../screens/accounts/routes';
import type { AdminParams } from '../screens/admin/routes';
import type { AuthParams } from '../screens/auth/routes';
import type { CallsParams } from '../screens/calls/routes';
import type { DashboardsParams } from '../screens/dashboards/routes';
import type { DocumentsParams } from '../screens/documents/routes';
import type { HomeParams } from '../screens/home/routes';
import type { ImportsParams } from '../screens/imports/routes';
import type { InsightsParams } from '../screens/insights/routes';
import type { NotificationsParams } from '../screens/notifications/routes';
import type { ObjectivesParams } from '../screens/objectives/routes';
import type { PlanParams } from '../screens/plan/routes';
import type { ProfileParams } from '../screens/profile/routes';
import type { SalesParams } from '../screens/sales/routes';
import type { ShelfParams } from '../screens/shelf/routes';
import type { SurveysParams } from '../screens/surveys/routes';
import type { SyncParams } from '../screens/sync/routes';
import type { VisitsParams } from '../screens/visits/routes';

export type AppParams = AccountsParams &
  AdminParams &
  AuthParams &
  CallsParams &
  DashboardsParams &
  DocumentsParams &
  HomeParams &
  ImportsParams &
  InsightsParams &
  NotificationsParams &
  ObjectivesParams &
  PlanParams &
  ProfileParams &
  SalesParams &
  ShelfParams &
  SurveysParams &
  SyncParams &
  VisitsParams & { NotFound: undefined };

export type ScreenProps<Name extends keyof AppParams> = NativeStackScreenProps<AppParams, Name>;
