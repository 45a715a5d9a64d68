import { useTranslation } from 'react-i18next';

import { useChoice } from '../../components';
import { checkIn, endVisit, selectOpenVisit, type Visit } from '../../features/visits/visits';
import { useAction, useAppDispatch, useAppSelector, useAppStore } from '../../hooks';
import { useFormatters } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { selectRecord } from '../../sync';
import { useCompleteVisit } from './useCompleteVisit';

/**
 * `startVisit` checks in and opens the visit screen. It resumes an open visit at the same account,
 * and asks what to do with one elsewhere. `isStarting` is true while it waits for a fix.
 */
export function useStartVisit() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const requestChoice = useChoice();
  const openVisit = useAppSelector(selectOpenVisit);
  const { runAction, isRunning } = useAction();
  const completeVisit = useCompleteVisit();

  const showVisit = (visitId: string) => navigation.navigate('Visit', { visitId });

  function askAboutOpenVisit({ accountId, checkInAt }: Visit) {
    const name = selectRecord(store.getState(), 'accounts', accountId)?.name;
    return requestChoice({
      title: t('visits.openPrompt.title'),
      message: t('visits.openPrompt.message', {
        name: name ?? t('visits.openPrompt.unknownAccount'),
        time: formatDateTime(checkInAt),
      }),
      choices: [
        { value: 'completed', label: t('visits.openPrompt.complete') },
        { value: 'abandoned', label: t('visits.openPrompt.abandon'), variant: 'dangerOutline' },
        { value: 'resume', label: t('visits.openPrompt.resume'), variant: 'secondary' },
      ],
    });
  }

  async function openVisitAt(accountId: string) {
    const account = selectRecord(store.getState(), 'accounts', accountId);
    if (!account) return navigation.navigate('AccountDetail', { accountId });
    if (openVisit) {
      const choice =
        openVisit.accountId === accountId ? 'resume' : await askAboutOpenVisit(openVisit);
      if (choice === null) return;
      if (choice === 'resume') return showVisit(openVisit.id);
      if (choice === 'abandoned') await dispatch(endVisit(openVisit, 'abandoned'));
      else if (!(await completeVisit(openVisit))) return;
    }
    showVisit(await dispatch(checkIn(account)));
  }

  return {
    startVisit: (accountId: string) => runAction(() => openVisitAt(accountId)),
    isStarting: isRunning,
    openVisit,
  };
}
