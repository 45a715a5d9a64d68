import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components';
import { splitAddress } from '../../features/accounts/address';
import { getStopStatus, type Stop } from '../../features/plan/stops';
import { selectOpenVisit } from '../../features/visits/visits';
import { useAppSelector } from '../../hooks';
import { useFormatters } from '../../i18n';
import type { PlainDate } from '../../utils/plainDates';

interface StopTileProps {
  stop: Stop;
  index: number;
  today: PlainDate;
  size?: 'small' | 'medium';
}

/** The stop's number, or an icon once it is visited or missed. */
export function StopTile({ stop, index, today, size = 'small' }: StopTileProps) {
  switch (getStopStatus(stop, today)) {
    case 'visited':
      return <IconTile icon="check" tone="success" size={size} />;
    case 'missed':
      return <IconTile icon="calendar-remove-outline" tone="warning" size={size} />;
    case 'upcoming':
      return <IconTile text={String(index + 1)} size={size} />;
  }
}

/** Returns a function that gives a stop's status, else its note, else its street. */
export function useStopSummary(today: PlainDate) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const openVisit = useAppSelector(selectOpenVisit);
  return (stop: Stop): string => {
    const { account, completedVisit, note } = stop;
    if (completedVisit) {
      return t('plan.stop.visited', { time: formatTime(completedVisit.checkInAt) });
    }
    if (getStopStatus(stop, today) === 'missed') return t('plan.stop.missed');
    if (stop.date === today && openVisit?.accountId === account.id) return t('visits.status.open');
    if (account.archived) return t('accounts.archivedTag');
    return note ?? splitAddress(account.address).street;
  };
}
