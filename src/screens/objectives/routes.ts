import type { Interaction } from '../../features/interactions/interactions';
import type { RouteTable } from '../../navigation';

export type ObjectivesParams = {
  Objectives: undefined;
  Objective: { objectiveId: string };
  ObjectiveForm: { objectiveId?: string } | undefined;
  ObjectiveChecklist: Interaction;
  ObjectiveExecution: Interaction & { objectiveId: string };
};

export const objectivesRoutes: RouteTable<ObjectivesParams> = {
  Objectives: {
    loadComponent: async () => (await import('./ObjectivesScreen')).ObjectivesScreen,
    path: 'objectives',
    section: 'Objectives',
    access: 'everyone',
  },
  Objective: {
    loadComponent: async () => (await import('./ObjectiveScreen')).ObjectiveScreen,
    path: 'objectives/:objectiveId',
    section: 'Objectives',
    access: 'everyone',
  },
  ObjectiveForm: {
    loadComponent: async () => (await import('./ObjectiveFormScreen')).ObjectiveFormScreen,
    path: 'objectives/form',
    section: 'Objectives',
    access: 'managers',
  },
  ObjectiveChecklist: {
    loadComponent: async () =>
      (await import('./ObjectiveChecklistScreen')).ObjectiveChecklistScreen,
    path: 'accounts/:accountId/objectives',
    section: 'Accounts',
    access: 'everyone',
  },
  ObjectiveExecution: {
    loadComponent: async () => (await import('./ExecutionScreen')).ExecutionScreen,
    path: 'accounts/:accountId/objectives/:objectiveId',
    section: 'Accounts',
    access: 'everyone',
  },
};
