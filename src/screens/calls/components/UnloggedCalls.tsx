import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../../components';
import { selectCallDrafts } from '../../../features/calls/callDrafts';
import { useAppSelector, useRecordsById } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { useContactCall } from '../useContactCall';

/** Reopens the log of each call that the user dialed or began to log, and did not save. */
export function UnloggedCalls() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { openCallLog, callSheet } = useContactCall();
  const accountsById = useRecordsById('accounts');
  const calls = Object.values(useAppSelector(selectCallDrafts)).flatMap(draft => {
    const account = draft && accountsById[draft.accountId];
    return account ? [{ account, calledAt: draft.calledAt }] : [];
  });
  return (
    <>
      {calls.length > 0 && (
        <RowGroup>
          {calls.map(({ account, calledAt }) => (
            <ListRow
              key={account.id}
              icon="phone-log-outline"
              tone="warning"
              overline={t('calls.log.unlogged')}
              title={account.name}
              subtitle={formatDateTime(calledAt)}
              onPress={() => openCallLog(account.id)}
            />
          ))}
        </RowGroup>
      )}
      {callSheet}
    </>
  );
}
