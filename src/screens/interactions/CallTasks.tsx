import { useTranslation } from 'react-i18next';

import { RowGroup, SectionTitle } from '../../components';
import type { Account } from '../../features/accounts/types';
import { isConversation, type PhoneCall } from '../../features/calls/types';
import { useCurrentUser } from '../../hooks';
import { RecordedObjectives } from '../objectives/RecordedObjectives';
import { useObjectivesTask } from '../objectives/useObjectivesTask';
import { RecordedSurveys } from '../surveys/RecordedSurveys';
import { useSurveysTask } from '../surveys/useSurveysTask';
import { VisitTaskRow } from '../visits/VisitTaskRow';

/** The objectives and surveys of a logged call. Its caller can add them if someone answered. */
export function CallTasks({ call, account }: { call: PhoneCall; account: Account }) {
  const { t } = useTranslation();
  const interaction = { accountId: account.id, callId: call.id };
  const isEditable = useCurrentUser().id === call.userId && isConversation(call.outcome);
  const tasks = [
    useObjectivesTask(interaction, account),
    useSurveysTask(interaction, account),
  ].filter(task => task !== null);
  return (
    <>
      {isEditable && tasks.length > 0 && (
        <>
          <SectionTitle title={t('objectives.onThisCall')} />
          <RowGroup>
            {tasks.map(task => (
              <VisitTaskRow key={task.title} task={task} onPress={task.onPress} />
            ))}
          </RowGroup>
        </>
      )}
      <RecordedObjectives interaction={interaction} />
      <RecordedSurveys interaction={interaction} />
    </>
  );
}
