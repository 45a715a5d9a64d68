import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { listSkipReasons, prepareWeekCopy, type WeekCopy } from '../../features/plan/copyWeek';
import { addStops, removeStops } from '../../features/plan/editStops';
import type { Plan } from '../../features/plan/stops';
import { useAction, useAppDispatch } from '../../hooks';
import type { PlainDate } from '../../utils/plainDates';
import { CopyReportSheet } from './components/CopyReportSheet';

/** `copyLastWeek` appends the previous week's stops to `weekDates`. The caller renders `reportSheet`. */
export function useWeekCopy(plan: Plan, weekDates: PlainDate[], today: PlainDate) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { runAction, isRunning } = useAction();
  const [report, setReport] = useState<WeekCopy | null>(null);

  function undoCopy({ days }: WeekCopy) {
    setReport(null);
    runAction(() => Promise.all(days.map(day => dispatch(removeStops(day.date, day.accountIds)))));
  }

  async function applyCopy() {
    const copy = prepareWeekCopy(plan, weekDates, today);
    await Promise.all(copy.days.map(day => dispatch(addStops(day.date, day.accountIds))));
    if (listSkipReasons(copy).length > 0) {
      setReport(copy);
    } else if (copy.copiedCount > 0) {
      const message = t('plan.copy.copied', { count: copy.copiedCount });
      showToast({ message, onUndo: () => undoCopy(copy) });
    } else {
      showToast({ tone: 'primary', message: t('plan.copy.nothing') });
    }
  }

  return {
    copyLastWeek: () => runAction(applyCopy),
    isCopying: isRunning,
    reportSheet: report && (
      <CopyReportSheet
        copy={report}
        onUndo={() => undoCopy(report)}
        onClose={() => setReport(null)}
      />
    ),
  };
}
