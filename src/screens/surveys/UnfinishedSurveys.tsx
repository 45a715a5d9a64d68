import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../components';
import type { Interaction } from '../../features/interactions/interactions';
import { OpenSurveyRows } from './OpenSurveyRows';
import { useDraftSurveys } from './useSurveyChecklist';

/** The drafts of a visit that has ended, which its rep can still submit. */
export function UnfinishedSurveys({ interaction }: { interaction: Interaction }) {
  const { t } = useTranslation();
  const surveys = useDraftSurveys(interaction);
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
