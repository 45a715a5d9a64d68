import type { Interaction } from '../../features/interactions/interactions';
import type { RouteTable } from '../../navigation';
import { createLazyScreen } from '../../navigation/createLazyScreen';
import { SurveyRunnerScreen } from './runner/SurveyRunnerScreen';
import { SurveyChecklistScreen } from './SurveyChecklistScreen';

export type SurveysParams = {
  SurveyChecklist: Interaction;
  SurveyRunner: Interaction & { surveyId: string };
  SurveyReports: { surveyId?: string } | undefined;
  Surveys: undefined;
  SurveyBuilder: { surveyId?: string } | undefined;
};

export const surveysRoutes: RouteTable<SurveysParams> = {
  SurveyChecklist: {
    component: SurveyChecklistScreen,
    path: 'accounts/:accountId/surveys',
    section: 'Accounts',
    access: 'everyone',
  },
  SurveyRunner: {
    component: SurveyRunnerScreen,
    path: 'accounts/:accountId/surveys/:surveyId',
    section: 'Accounts',
    access: 'everyone',
  },
  SurveyReports: {
    component: createLazyScreen(
      async () => (await import('./report/SurveyReportScreen')).SurveyReportScreen,
    ),
    path: 'survey-reports',
    section: 'SurveyReports',
    access: 'everyone',
  },
  Surveys: {
    component: createLazyScreen<object>(
      async () => (await import('./builder/SurveysScreen')).SurveysScreen,
    ),
    path: 'admin/surveys',
    section: 'Admin',
    access: 'admins',
  },
  SurveyBuilder: {
    component: createLazyScreen(
      async () => (await import('./builder/SurveyBuilderScreen')).SurveyBuilderScreen,
    ),
    path: 'admin/surveys/builder',
    section: 'Admin',
    access: 'admins',
  },
};
