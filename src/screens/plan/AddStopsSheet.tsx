import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, createLazyComponent, ErrorState, Sheet } from '../../components';
import { addStops } from '../../features/plan/editStops';
import { countFreeSlots, getDayStops, selectPlan } from '../../features/plan/stops';
import { useAction, useAppDispatch, useAppSelector } from '../../hooks';
import { capitalizeFirst, useFormatters } from '../../i18n';
import type { PlainDate } from '../../utils/plainDates';

// Home imports this sheet, and would otherwise load FlashList before its first frame.
export const StopCandidateList = createLazyComponent(
  async () => (await import('./components/StopCandidateList')).StopCandidateList,
  onRetry => (onRetry ? <ErrorState onRetry={onRetry} /> : null),
);

/** Adds several accounts to `date`, in the order that the user selects them. */
export function AddStopsSheet({ date, onClose }: { date: PlainDate; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useAction();
  const plan = useAppSelector(selectPlan);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const count = selectedIds.length;
  const freeSlotCount = countFreeSlots(getDayStops(plan, date)) - count;

  const toggleAccount = (accountId: string) =>
    setSelectedIds(ids =>
      ids.includes(accountId) ? ids.filter(id => id !== accountId) : [...ids, accountId],
    );

  async function addSelectedStops() {
    await dispatch(addStops(date, selectedIds));
    onClose();
  }

  const capacity =
    freeSlotCount > 0 ? t('plan.add.freeSlots', { count: freeSlotCount }) : t('plan.day.full');
  return (
    <Sheet
      isOpen
      isScrollable={false}
      onClose={onClose}
      title={t('plan.add.title')}
      subtitle={`${capitalizeFirst(formatDate(date, 'long'))} · ${capacity}`}
      footer={
        <Button
          label={count > 0 ? t('plan.add.submit', { count }) : t('plan.add.choose')}
          isDisabled={count === 0}
          isLoading={isRunning}
          onPress={() => runAction(addSelectedStops)}
          className="flex-1"
        />
      }
    >
      <StopCandidateList
        plan={plan}
        date={date}
        selectedIds={selectedIds}
        isFull={freeSlotCount <= 0}
        onToggle={toggleAccount}
      />
    </Sheet>
  );
}
