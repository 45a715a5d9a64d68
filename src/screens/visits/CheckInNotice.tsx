import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../components';
import { buildMoveAccountWrite } from '../../features/accounts/accountWrites';
import { hasApproximateLocation } from '../../features/accounts/types';
import type { Visit } from '../../features/visits/visits';
import { useCurrentUser, useEnqueueWrite } from '../../hooks';
import { useFormatters } from '../../i18n';
import type { VisitProps } from './VisitTask';

/** A less accurate fix is reported as approximate and cannot become the account's pin. */
const MAX_PRECISE_ACCURACY_M = 150;

export function useCheckInDistance({ distanceM }: Visit): string {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  return distanceM === null
    ? t('visits.noPosition')
    : t('visits.distance', { distance: formatDistance(distanceM) });
}

/** Explains a flagged check-in, and offers to correct an approximate pin. */
export function CheckInNotice({ visit, account }: VisitProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const enqueueWrite = useEnqueueWrite();
  const user = useCurrentUser();
  const { checkInLat: lat, checkInLng: lng, distanceM } = visit;
  if (!visit.flagged || lat === null || lng === null || distanceM === null) return null;
  if (account.lat === lat && account.lng === lng) {
    return (
      <Notice
        tone="success"
        icon="map-marker-check-outline"
        message={t('visits.location.pinMoved')}
      />
    );
  }

  const accuracyM = visit.checkInAccuracyM ?? 0;
  const isFixPrecise = accuracyM <= MAX_PRECISE_ACCURACY_M;
  const isPinApproximate = hasApproximateLocation(account);
  const sentences = [
    isPinApproximate && t('visits.location.approximatePin'),
    !isFixPrecise && t('visits.location.approximateFix', { accuracy: formatDistance(accuracyM) }),
  ].filter(Boolean);
  return (
    <Notice
      tone="warning"
      icon="flag-outline"
      title={t('visits.location.flaggedTitle', { distance: formatDistance(distanceM) })}
      message={sentences.join(' ') || t('visits.location.flaggedMessage')}
    >
      {isPinApproximate && isFixPrecise && visit.userId === user.id && (
        <Button
          variant="secondary"
          size="medium"
          label={t('visits.location.usePosition')}
          onPress={() => enqueueWrite(buildMoveAccountWrite(account.id, { lat, lng }))}
          className="shrink"
        />
      )}
    </Notice>
  );
}
