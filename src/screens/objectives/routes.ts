import type { Interaction } from '../../features/interactions/interactions';
import type { RouteTable } from '../../navigation';
import { createLazyScreen } from '../../navigation/createLazyScreen';
import { ExecutionScreen } from './ExecutionScreen';
import { ObjectiveChecklistScreen } from './ObjectiveChecklistScreen';
import { ObjectiveScreen } from './ObjectiveScreen';
import { ObjectivesScreen } from './ObjectivesScreen';

export type ObjectivesParams = {
  Objectives: undefined;
  Objective: { objectiveId: string };
  ObjectiveForm: { objectiveId?: string } | undefined;
  ObjectiveChecklist: Interaction;
  ObjectiveExecution: Interaction & { objectiveId: string };
  TeamVisits: undefined;
};

export const objectivesRoutes: RouteTable<ObjectivesParams> = {
  Objectives: {
    component: ObjectivesScreen,
    path: 'objectives',
    section: 'Objectives',
    access: 'everyone',
  },
  Objective: {
    component: ObjectiveScreen,
    path: 'objectives/:objectiveId',
    section: 'Objectives',
    access: 'everyone',
  },
  ObjectiveForm: {
    component: createLazyScreen(
      async () => (await import('./ObjectiveFormScreen')).ObjectiveFormScreen,
    ),
    path: 'objectives/form',
    section: 'Objectives',
    access: 'managers',
  },
  ObjectiveChecklist: {
    component: ObjectiveChecklistScreen,
    path: 'accounts/:accountId/objectives',
    section: 'Accounts',
    access: 'everyone',
  },
  ObjectiveExecution: {
    component: ExecutionScreen,
    path: 'accounts/:accountId/objectives/:objectiveId',
    section: 'Accounts',
    access: 'everyone',
  },
  TeamVisits: {
    component: createLazyScreen<object>(
      async () => (await import('../teamVisits/TeamVisitsScreen')).TeamVisitsScreen,
    ),
    path: 'team-visits',
    section: 'TeamVisits',
    access: 'managers',
  },
};
