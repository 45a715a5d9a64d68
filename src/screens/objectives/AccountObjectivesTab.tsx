import { useTranslation } from 'react-i18next';

import { EmptyState, RowGroup, SectionTitle, Text } from '../../components';
import { selectOpenVisit } from '../../features/visits/visits';
import { useAppSelector } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { AccountProps } from '../accounts/detail/AccountProps';
import { AccountObjectiveRow } from './components/ExecutionRow';
import { useAccountObjectives } from './useObjectives';

export function AccountObjectivesTab({ account }: AccountProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const items = useAccountObjectives(account);
  const openVisit = useAppSelector(selectOpenVisit);
  const visitId = openVisit?.accountId === account.id ? openVisit.id : undefined;
  const doneCount = items.filter(item => item.execution?.status === 'done').length;
  if (items.length === 0) {
    return (
      <EmptyState
        icon="target"
        tone="gold"
        title={t('objectives.account.emptyTitle')}
        message={t('objectives.account.emptyMessage')}
      />
    );
  }

  const openObjective = (objectiveId: string) =>
    visitId
      ? navigation.navigate('ObjectiveExecution', { accountId: account.id, visitId, objectiveId })
      : navigation.navigate('Objective', { objectiveId });
  return (
    <>
      <SectionTitle
        title={t('objectives.phases.running')}
        caption={t('objectives.account.doneCount', { doneCount, totalCount: items.length })}
      />
      <RowGroup>
        {items.map(item => (
          <AccountObjectiveRow
            key={item.objective.id}
            item={item}
            onPress={() => openObjective(item.objective.id)}
          />
        ))}
      </RowGroup>
      {!visitId && doneCount < items.length && (
        <Text variant="secondary" className="px-1">
          {t('objectives.account.hint')}
        </Text>
      )}
    </>
  );
}
