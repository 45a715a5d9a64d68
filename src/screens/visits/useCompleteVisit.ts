import { useTranslation } from 'react-i18next';

import { useChoice } from '../../components';
import { endVisit, isLeftOpen, type Visit } from '../../features/visits/visits';
import { useAppDispatch, useRecordsById } from '../../hooks';
import { useFormatters } from '../../i18n';

const MINUTES_BY_CHOICE = { quarterHour: 15, halfHour: 30, oneHour: 60, twoHours: 120 };
const CHOICES = ['quarterHour', 'halfHour', 'oneHour', 'twoHours', 'now'] as const;

/**
 * Returns a function that completes a visit and resolves to true. For a visit that was left open it
 * first asks how long the visit took, and resolves to false if the user dismisses the question.
 */
export function useCompleteVisit(): (visit: Visit) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const dispatch = useAppDispatch();
  const accountsById = useRecordsById('accounts');
  const requestChoice = useChoice();

  async function askForCheckOutMs({ accountId, checkInAt }: Visit): Promise<number | null> {
    const name = accountsById[accountId]?.name ?? t('visits.openPrompt.unknownAccount');
    const choice = await requestChoice({
      title: t('visits.duration.title'),
      message: t('visits.duration.message', { name, time: formatDateTime(checkInAt) }),
      choices: CHOICES.map(value => ({
        value,
        label: t(`visits.duration.choices.${value}`),
        variant: value === 'now' ? 'neutral' : 'secondary',
      })),
    });
    if (choice === null) return null;
    return choice === 'now'
      ? Date.now()
      : Date.parse(checkInAt) + MINUTES_BY_CHOICE[choice] * 60_000;
  }

  return async visit => {
    const checkOutMs = isLeftOpen(visit, Date.now()) ? await askForCheckOutMs(visit) : Date.now();
    if (checkOutMs === null) return false;
    await dispatch(endVisit(visit, 'completed', checkOutMs));
    return true;
  };
}
