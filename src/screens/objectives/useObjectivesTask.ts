import { useTranslation } from 'react-i18next';

import type { Account } from '../../features/accounts/types';
import { belongsToInteraction, type Interaction } from '../../features/interactions/interactions';
import { useAppNavigation } from '../../navigation';
import type { VisitTask } from '../visits/VisitTask';
import { useAccountObjectives, type AccountObjective } from './useObjectives';

/** Splits the account's objectives by what `interaction` has left to do. */
export function useObjectiveChecklist(interaction: Interaction, account: Account) {
  const items = useAccountObjectives(account);
  const isRecorded = ({ execution }: AccountObjective) =>
    !!execution && belongsToInteraction(execution, interaction);
  const earlierItems = items.filter(item => !isRecorded(item));
  return {
    open: earlierItems.filter(item => item.execution?.status !== 'done'),
    recorded: items.filter(isRecorded),
    doneEarlier: earlierItems.filter(item => item.execution?.status === 'done'),
  };
}

export function useObjectivesTask(interaction: Interaction, account: Account): VisitTask | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { open, recorded, doneEarlier } = useObjectiveChecklist(interaction, account);
  const doneCount = recorded.length;
  const totalCount = doneCount + open.length;
  if (totalCount + doneEarlier.length === 0) return null;

  const nextObjective = open.at(0)?.objective;
  const isOnlyObjective = totalCount + doneEarlier.length === 1;
  const failedCount = recorded.filter(item => item.execution?.status === 'failed').length;
  const summary =
    failedCount > 0
      ? t('objectives.task.withFailures', { count: failedCount })
      : t('objectives.task.allDone');
  return {
    title: t('objectives.title'),
    subtitle: nextObjective?.title ?? summary,
    icon: 'target',
    tone: nextObjective ? 'gold' : 'success',
    tag: nextObjective
      ? { label: t('objectives.task.count', { doneCount, totalCount }), tone: 'warning' }
      : { label: t('common.actions.done'), tone: 'success' },
    doneCount,
    totalCount,
    onPress: () =>
      nextObjective && isOnlyObjective
        ? navigation.navigate('ObjectiveExecution', {
            ...interaction,
            objectiveId: nextObjective.id,
          })
        : navigation.navigate('ObjectiveChecklist', interaction),
  };
}
