import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { AppParams } from '../src/navigation/types';
import { ExecutionScreen } from '../src/screens/objectives/ExecutionScreen';
import { useObjectivesTask } from '../src/screens/objectives/useObjectivesTask';
import { SurveyRunnerScreen } from '../src/screens/surveys/runner/SurveyRunnerScreen';
import { useSurveysTask } from '../src/screens/surveys/useSurveysTask';
import type { VisitProps } from '../src/screens/visits/VisitTask';
import { VisitTaskRow } from '../src/screens/visits/VisitTaskRow';
import { renderScreen } from './renderScreen';
import type { TestSetup } from './testSession';

const Stack = createNativeStackNavigator<AppParams>();

function TaskRows({ visit, account }: VisitProps) {
  const interaction = { accountId: account.id, visitId: visit.id };
  return [useObjectivesTask(interaction, account), useSurveysTask(interaction, account)].map(
    task => task && <VisitTaskRow key={task.title} task={task} onPress={task.onPress} />,
  );
}

/** Renders a visit's objective and survey rows, and the screens that they open. */
export function renderVisitTasks({ visit, account, records, ...setup }: VisitProps & TestSetup) {
  return renderScreen(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Visit">{() => <TaskRows visit={visit} account={account} />}</Stack.Screen>
      <Stack.Screen name="ObjectiveExecution" component={ExecutionScreen} />
      <Stack.Screen name="SurveyRunner" component={SurveyRunnerScreen} />
    </Stack.Navigator>,
    { ...setup, records: { accounts: [account], visits: [visit], ...records } },
  );
}
