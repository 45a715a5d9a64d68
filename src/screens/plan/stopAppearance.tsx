import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components';
import type { Stop } from '../../features/plan/stops';
import { useFormatters } from '../../i18n';

interface StopTileProps {
  stop: Stop;
  index: number;
  size?: 'small' | 'medium';
}

/** The stop's number, or a tick once it is visited. */
export function StopTile({ stop, index, size = 'small' }: StopTileProps) {
  return stop.completedVisit ? (
    <IconTile icon="check" tone="success" size={size} />
  ) : (
    <IconTile text={String(index + 1)} size={size} />
  );
}

/** Returns a function that gives a stop's visit time, else its note, else its street. */
export function useStopSummary() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return ({ account, completedVisit, note }: Stop): string => {
    if (completedVisit)
      return t('plan.stop.visited', { time: formatTime(completedVisit.checkInAt) });
    if (account.archived) return t('accounts.archivedTag');
    return note ?? account.address.split(',')[0];
  };
}
