import { useTranslation } from 'react-i18next';

import { Button, IconButton, useToast } from '../../../components';
import { shortenDay } from '../../../features/plan/dayRoute';
import { buildReorderWrite } from '../../../features/plan/planWrites';
import type { Stop } from '../../../features/plan/stops';
import { useEnqueueWrite } from '../../../hooks';
import { useFormatters } from '../../../i18n';

const MIN_STOP_COUNT = 3;
const MIN_SAVING_M = 10;

export function ShortestRouteButton({ stops, isCompact }: { stops: Stop[]; isCompact?: boolean }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const showToast = useToast();
  const enqueueWrite = useEnqueueWrite();

  async function applyShortestRoute() {
    const { stops: sortedStops, savedM } = shortenDay(stops);
    if (savedM < MIN_SAVING_M) {
      showToast({ tone: 'primary', message: t('plan.route.alreadyShortest') });
    } else if (await enqueueWrite(buildReorderWrite(sortedStops))) {
      showToast({
        message: t('plan.route.saved', { distance: formatDistance(savedM) }),
        onUndo: () => enqueueWrite(buildReorderWrite(stops)),
      });
    }
  }

  const label = t('plan.route.action');
  const props = {
    icon: 'routes',
    isDisabled: stops.length < MIN_STOP_COUNT,
    onPress: applyShortestRoute,
  } as const;
  return isCompact ? (
    <IconButton {...props} variant="tinted" accessibilityLabel={label} />
  ) : (
    <Button {...props} variant="secondary" size="medium" label={label} className="shrink grow" />
  );
}
