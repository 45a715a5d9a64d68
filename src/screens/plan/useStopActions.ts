import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import {
  buildAddStopWrite,
  buildMoveStopWrite,
  buildRemoveStopWrite,
  buildReorderWrite,
} from '../../features/plan/planWrites';
import { getDayStops, type Plan, type Stop } from '../../features/plan/stops';
import { useEnqueueWrite } from '../../hooks';
import { useFormatters } from '../../i18n';
import { usePlatform } from '../../platform';
import { moveItem } from '../../utils/moveItem';
import type { PlainDate } from '../../utils/plainDates';

export function useStopActions(plan: Plan, stop: Stop) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { random } = usePlatform();
  const showToast = useToast();
  const enqueueWrite = useEnqueueWrite();
  const dayStops = getDayStops(plan, stop.date);
  const index = dayStops.findIndex(({ id }) => id === stop.id);

  const moveToIndex = (toIndex: number) =>
    enqueueWrite(buildReorderWrite(moveItem(dayStops, index, toIndex)));

  async function moveToDate(date: PlainDate) {
    if (await enqueueWrite(buildMoveStopWrite(stop, date, getDayStops(plan, date)))) {
      showToast({ message: t('plan.stop.moved', { day: formatDate(date, 'long') }) });
    }
  }

  async function restoreStop() {
    const { userId, accountId, date, order, note } = stop;
    const restored = { id: random.createUuid(), userId, accountId, date, order, note };
    if (await enqueueWrite(buildAddStopWrite(restored))) {
      await enqueueWrite(
        buildReorderWrite(dayStops.map(each => (each === stop ? restored : each))),
      );
    }
  }

  async function removeStop() {
    if (await enqueueWrite(buildRemoveStopWrite(stop))) {
      showToast({
        message: t('plan.stop.removed', { name: stop.account.name }),
        onUndo: restoreStop,
      });
    }
  }

  return { index, stopCount: dayStops.length, moveToIndex, moveToDate, removeStop };
}
