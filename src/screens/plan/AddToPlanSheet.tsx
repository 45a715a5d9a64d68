import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { addStops } from '../../features/plan/editStops';
import { useAction, useAppDispatch, useRecord } from '../../hooks';
import { useFormatters } from '../../i18n';
import type { PlainDate } from '../../utils/plainDates';
import { DayPickerSheet } from './components/DayPickerSheet';

interface AddToPlanSheetProps {
  accountId: string;
  /** Becomes the stop's note. */
  note?: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Adds one account to a day that the user picks. */
export function AddToPlanSheet({ accountId, note, isOpen, onClose }: AddToPlanSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { runAction } = useAction();
  const account = useRecord('accounts', accountId);
  if (!isOpen) return null;

  async function addStop(date: PlainDate) {
    await dispatch(addStops(date, [accountId], note));
    showToast({ message: t('plan.add.added', { day: formatDate(date, 'long') }) });
  }

  return (
    <DayPickerSheet
      title={t('plan.add.toPlan')}
      subtitle={account?.name}
      accountId={accountId}
      onSelect={date => runAction(() => addStop(date))}
      onClose={onClose}
    />
  );
}
