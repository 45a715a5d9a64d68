import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Hero, RowGroup, Screen, useToast } from '../../components';
import type { Account } from '../../features/accounts/types';
import {
  getInteractionFields,
  getInteractionId,
  type Interaction,
} from '../../features/interactions/interactions';
import {
  buildExecutionWrite,
  EMPTY_EXECUTION_DRAFT,
  findEvidenceProblem,
  getOutcome,
  type ExecutionDraft,
} from '../../features/objectives/executions';
import type { Execution } from '../../features/objectives/objectives';
import { useAction, useAppDispatch, useCurrentUser, useDraft } from '../../hooks';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { usePlatform } from '../../platform';
import { enqueueWrite } from '../../sync';
import { InteractionGate } from '../interactions/InteractionGate';
import { EvidenceInput } from './components/EvidenceInput';
import { ExecutionRow } from './components/ExecutionRow';
import { FailureSheet } from './components/FailureSheet';
import { MissingObjectiveScreen } from './components/MissingObjectiveScreen';
import { ObjectiveBrief } from './components/ObjectiveBrief';
import { useAccountObjectives } from './useObjectives';

interface ExecutionFormProps {
  objectiveId: string;
  interaction: Interaction;
  account: Account;
}

function ExecutionForm({ objectiveId, interaction, account }: ExecutionFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const user = useCurrentUser();
  const { random } = usePlatform();
  const { runAction, isRunning } = useAction();
  const item = useAccountObjectives(account).find(each => each.objective.id === objectiveId);
  const {
    draft = EMPTY_EXECUTION_DRAFT,
    setDraft,
    clearDraft,
  } = useDraft<ExecutionDraft>(`objective/${getInteractionId(interaction)}/${objectiveId}`);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isFailureOpen, setIsFailureOpen] = useState(false);
  if (!item) return <MissingObjectiveScreen />;

  const { objective, execution: previousExecution } = item;
  const problem = findEvidenceProblem(objective, draft);

  function changeDraft(changes: Partial<ExecutionDraft>) {
    setDraft({ ...draft, ...changes });
    // The answer no can only be saved as a failure, so the reason is the next step.
    if (objective.evidence === 'yes_no' && changes.value === 'no') setIsFailureOpen(true);
  }

  async function saveExecution(status: Execution['status']) {
    const execution = {
      id: random.createUuid(),
      objectiveId,
      executedAt: new Date().toISOString(),
      ...getInteractionFields(interaction),
      ...getOutcome(objective, draft, status),
    };
    await dispatch(enqueueWrite(buildExecutionWrite(execution, user.id)));
    setIsSubmitted(false);
    setIsFailureOpen(false);
    clearDraft();
    navigation.goBack();
    showToast({ message: t(`objectives.execution.saved.${status}`) });
  }

  const markDone = () => (problem ? setIsSubmitted(true) : runAction(() => saveExecution('done')));
  return (
    <Screen
      title={t('objectives.objective')}
      hero={<Hero title={objective.title} subtitle={account.name} />}
      footer={
        <>
          <Button
            variant="dangerOutline"
            label={t('objectives.execution.markFailed')}
            onPress={() => setIsFailureOpen(true)}
          />
          <Button
            icon="check"
            label={t('objectives.execution.markDone')}
            isLoading={isRunning && !isFailureOpen}
            onPress={markDone}
            className="flex-1"
          />
        </>
      }
    >
      <ObjectiveBrief objective={objective} />
      {previousExecution && (
        <RowGroup>
          <ExecutionRow title={t('objectives.execution.previous')} execution={previousExecution} />
        </RowGroup>
      )}
      <EvidenceInput
        objective={objective}
        accountId={account.id}
        draft={draft}
        error={isSubmitted && problem ? t(`objectives.execution.problems.${problem}`) : undefined}
        onChange={changeDraft}
        onSubmitEditing={markDone}
      />
      {isFailureOpen && (
        <FailureSheet
          objectiveTitle={objective.title}
          reason={draft.reason}
          isSaving={isRunning}
          onReasonChange={reason => changeDraft({ reason })}
          onSave={() => runAction(() => saveExecution('failed'))}
          onClose={() => setIsFailureOpen(false)}
        />
      )}
    </Screen>
  );
}

export function ExecutionScreen({ route }: ScreenProps<'ObjectiveExecution'>) {
  const { t } = useTranslation();
  const { objectiveId, ...interaction } = route.params;
  return (
    <InteractionGate title={t('objectives.objective')} interaction={interaction}>
      {account => (
        <ExecutionForm objectiveId={objectiveId} interaction={interaction} account={account} />
      )}
    </InteractionGate>
  );
}
