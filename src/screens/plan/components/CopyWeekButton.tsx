import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet, useToast } from '../../../components';
import { addStops, removeStops } from '../../../features/plan/editStops';
import { prepareWeekCopy, SKIP_REASONS, type WeekCopy } from '../../../features/plan/copyWeek';
import type { Plan } from '../../../features/plan/stops';
import { useAction, useAppDispatch } from '../../../hooks';
import type { PlainDate } from '../../../utils/plainDates';

interface CopyWeekButtonProps {
  plan: Plan;
  weekDates: PlainDate[];
  className?: string;
}

export function CopyWeekButton({ plan, weekDates, className }: CopyWeekButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { runAction, isRunning } = useAction();
  const [report, setReport] = useState<WeekCopy | null>(null);
  const closeReport = () => setReport(null);

  function undoCopy({ days }: WeekCopy) {
    closeReport();
    runAction(() => Promise.all(days.map(day => dispatch(removeStops(day.date, day.accountIds)))));
  }

  async function copyLastWeek() {
    const copy = prepareWeekCopy(plan, weekDates);
    await Promise.all(copy.days.map(day => dispatch(addStops(day.date, day.accountIds))));
    if (SKIP_REASONS.some(reason => copy.skippedNames[reason].length > 0)) {
      setReport(copy);
    } else if (copy.copiedCount > 0) {
      showToast({
        message: t('plan.copy.copied', { count: copy.copiedCount }),
        onUndo: () => undoCopy(copy),
      });
    } else {
      showToast({ tone: 'primary', message: t('plan.copy.nothing') });
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        size="medium"
        icon="content-copy"
        label={t('plan.copy.action')}
        isLoading={isRunning}
        onPress={() => runAction(copyLastWeek)}
        className={className}
      />
      {report && (
        <Sheet
          isOpen
          onClose={closeReport}
          title={t('plan.copy.copied', { count: report.copiedCount })}
          footer={
            <>
              {report.copiedCount > 0 && (
                <Button
                  variant="secondary"
                  label={t('common.actions.undo')}
                  onPress={() => undoCopy(report)}
                />
              )}
              <Button label={t('common.actions.done')} onPress={closeReport} className="flex-1" />
            </>
          }
        >
          {SKIP_REASONS.filter(reason => report.skippedNames[reason].length > 0).map(reason => (
            <Notice
              key={reason}
              tone={reason === 'duplicate' ? 'neutral' : 'warning'}
              title={t(`plan.copy.${reason}`, { count: report.skippedNames[reason].length })}
              message={report.skippedNames[reason].join(', ')}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
