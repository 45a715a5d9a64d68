import { useTranslation } from 'react-i18next';

import { RowGroup, SectionTitle } from '../../components';
import { belongsToInteraction, type Interaction } from '../../features/interactions/interactions';
import { listLatestExecutions } from '../../features/objectives/objectives';
import { useMergedRecords, useRecords, useRecordsById } from '../../hooks';
import { useListObjectiveExecutionsQuery } from '../../services/generatedApi';
import { MAX_PAGE_SIZE } from '../../services/paging';
import { ExecutionRow } from './components/ExecutionRow';

/** The objectives executed in a visit or a call, with their evidence. */
export function RecordedObjectives({ interaction }: { interaction: Interaction }) {
  const { t } = useTranslation();
  const objectivesById = useRecordsById('objectives');
  const executions = useMergedRecords(
    'objectiveExecutions',
    useRecords('objectiveExecutions').filter(each => belongsToInteraction(each, interaction)),
    useListObjectiveExecutionsQuery({ ...interaction, limit: MAX_PAGE_SIZE }).currentData?.items,
  );
  if (executions.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('objectives.title')} />
      <RowGroup>
        {listLatestExecutions(executions).map(execution => (
          <ExecutionRow
            key={execution.id}
            title={objectivesById[execution.objectiveId]?.title ?? t('objectives.objective')}
            execution={execution}
          />
        ))}
      </RowGroup>
    </>
  );
}
