import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components';
import { useSessionController } from '../../context/SessionContext';
import { useAppStore } from '../../hooks';
import { selectUnsyncedIds } from '../../sync';

/** Returns a function that signs out, after a warning if work has not reached the server. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const store = useAppStore();
  const sessionController = useSessionController();
  const confirm = useConfirm();

  return async () => {
    const count = selectUnsyncedIds(store.getState()).size;
    const isConfirmed =
      count === 0 ||
      (await confirm({
        title: t('auth.signOut.title', { count }),
        message: t('auth.signOut.message', { count }),
        confirmLabel: t('auth.signOut.confirm'),
      }));
    if (isConfirmed) {
      await sessionController.signOut();
    }
  };
}
