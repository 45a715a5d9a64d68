import type { RouteTable } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type SurveysParams = {
  SurveyReports: undefined;
};

export const surveysRoutes: RouteTable<SurveysParams> = {
  SurveyReports: {
    component: UnbuiltScreen,
    path: 'survey-reports',
    section: 'SurveyReports',
    access: 'everyone',
  },
};
