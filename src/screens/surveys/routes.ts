import type { Interaction } from '../../features/interactions/interactions';
import type { RouteTable } from '../../navigation';

export type SurveysParams = {
  SurveyChecklist: Interaction;
  SurveyRunner: Interaction & { surveyId: string };
  SurveyReports: { surveyId?: string } | undefined;
  Surveys: undefined;
  SurveyBuilder: { surveyId?: string } | undefined;
};

export const surveysRoutes: RouteTable<SurveysParams> = {
  SurveyChecklist: {
    loadComponent: async () => (await import('./SurveyChecklistScreen')).SurveyChecklistScreen,
    path: 'accounts/:accountId/surveys',
    section: 'Accounts',
    access: 'everyone',
  },
  SurveyRunner: {
    loadComponent: async () => (await import('./runner/SurveyRunnerScreen')).SurveyRunnerScreen,
    path: 'accounts/:accountId/surveys/:surveyId',
    section: 'Accounts',
    access: 'everyone',
  },
  SurveyReports: {
    loadComponent: async () => (await import('./report/SurveyReportScreen')).SurveyReportScreen,
    path: 'survey-reports',
    section: 'SurveyReports',
    access: 'everyone',
  },
  Surveys: {
    loadComponent: async () => (await import('./builder/SurveysScreen')).SurveysScreen,
    path: 'admin/surveys',
    section: 'Admin',
    access: 'admins',
  },
  SurveyBuilder: {
    loadComponent: async () => (await import('./builder/SurveyBuilderScreen')).SurveyBuilderScreen,
    path: 'admin/surveys/builder',
    section: 'Admin',
    access: 'admins',
  },
};
