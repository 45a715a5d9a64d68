import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { buildSetArchivedWrite } from '../../features/accounts/accountWrites';
import type { Account } from '../../features/accounts/types';
import { useEnqueueWrite } from '../../hooks';

/** Returns a function that archives an active account or restores an archived one, with undo. */
export function useToggleArchived() {
  const { t } = useTranslation();
  const enqueueWrite = useEnqueueWrite();
  const showToast = useToast();
  return async ({ id, archived }: Account) => {
    if (await enqueueWrite(buildSetArchivedWrite(id, !archived))) {
      showToast({
        message: t(archived ? 'accounts.actions.restored' : 'accounts.actions.archived'),
        onUndo: () => enqueueWrite(buildSetArchivedWrite(id, archived)),
      });
    }
  };
}
