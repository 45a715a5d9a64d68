import { useTranslation } from 'react-i18next';

import { Button, Card, IconTile, ListRow } from '../../../components';
import { isLeftOpen, selectOpenVisit } from '../../../features/visits/visits';
import { useAppSelector, useRecord } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';

/** Resumes the user's open visit, and warns if it was left open. */
export function OpenVisitCard({ nowMs }: { nowMs: number }) {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatters();
  const navigation = useAppNavigation();
  const visit = useAppSelector(selectOpenVisit);
  const account = useRecord('accounts', visit?.accountId);
  if (!visit || !account) return null;

  const isStale = isLeftOpen(visit, nowMs);
  const time = isStale ? formatDateTime(visit.checkInAt) : formatTime(visit.checkInAt);
  return (
    <Card isPadded={false}>
      <ListRow
        overline={t(isStale ? 'home.openVisit.stale' : 'home.openVisit.inProgress')}
        tone={isStale ? 'warning' : 'primary'}
        leading={<IconTile icon="map-marker-check" tone="warning" isFilled={!isStale} />}
        title={account.name}
        subtitle={t('visits.checkedIn', { time })}
      />
      <Button
        size="medium"
        label={t('visits.resume')}
        onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
        className="mx-4 mb-4"
      />
    </Card>
  );
}
