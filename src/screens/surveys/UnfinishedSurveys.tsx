import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../components';
import type { Interaction } from '../../features/interactions/interactions';
import { useRecords } from '../../hooks';
import { OpenSurveyRows } from './OpenSurveyRows';
import { useDraftAnswerCounts } from './useSurveyChecklist';

/** The drafts of a visit that has ended, which its rep can still submit. */
export function UnfinishedSurveys({ interaction }: { interaction: Interaction }) {
  const { t } = useTranslation();
  const answerCounts = useDraftAnswerCounts(interaction);
  const surveys = useRecords('surveys').filter(({ id }) => answerCounts[id] > 0);
  if (surveys.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('surveys.unfinished')} />
      <OpenSurveyRows
        interaction={interaction}
        items={surveys.map(survey => ({ survey, status: 'draft' }))}
      />
    </>
  );
}
