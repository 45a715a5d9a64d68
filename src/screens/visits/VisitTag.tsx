import { useTranslation } from 'react-i18next';

import { Tag } from '../../components';
import type { Visit } from '../../features/visits/visits';

const STATUS_TONES = { open: 'primary', completed: 'success', abandoned: 'neutral' } as const;

/** Shows the visit's status, or the distance flag of a completed visit. */
export function VisitTag({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  if (visit.status === 'completed' && visit.flagged) {
    return <Tag tone="warning" icon="flag-outline" label={t('visits.flagged')} />;
  }
  return <Tag tone={STATUS_TONES[visit.status]} label={t(`visits.status.${visit.status}`)} />;
}
