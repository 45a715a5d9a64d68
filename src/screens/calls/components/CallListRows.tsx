import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, ListRow, RowGroup, type ListRowProps } from '../../../components';
import type { Contact } from '../../../features/accounts/types';
import type { CallListEntry, CallReason } from '../../../features/calls/callList';
import { useInsightText } from '../../../features/insights/useInsightText';
import { useCurrentUser } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { useAccountContacts } from '../../accounts/detail/useAccountContacts';
import { useFollowUpAppearance } from '../../followUps/useFollowUpAppearance';
import { INSIGHT_STYLES } from '../../insights/insightStyles';
import { useContactCall } from '../useContactCall';
import { useFindAccountAction } from '../useFindAccountAction';

interface CallListRowsProps {
  entries: CallListEntry[];
  selectedAccountId?: string;
  /** Renders the empty state as one row, for a section among others. */
  isCompact?: boolean;
  onOpen: (accountId: string) => void;
  /** Called when a row's phone button is pressed. */
  onCall?: (accountId: string) => void;
}

function useReasonAppearance(
  reason: CallReason,
): Pick<ListRowProps, 'icon' | 'tone' | 'overline' | 'subtitle'> {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const getInsightText = useInsightText();
  const getFollowUpAppearance = useFollowUpAppearance();
  switch (reason.kind) {
    case 'followUp':
      return getFollowUpAppearance(reason.followUp);
    case 'insight':
      return {
        ...INSIGHT_STYLES[reason.insight.code],
        subtitle: getInsightText(reason.insight).action,
      };
    case 'lastContact':
      return {
        icon: 'clock-outline',
        tone: 'neutral',
        subtitle: Number.isFinite(reason.lastContactMs)
          ? t('calls.list.lastContact', { date: formatRelativeDay(reason.lastContactMs) })
          : t('calls.list.noRecentContact'),
      };
  }
}

interface CallRowProps extends CallListEntry, Pick<ListRowProps, 'isSelected' | 'onPress'> {
  /** Receives the contact to dial, or undefined if none has a number. */
  onCall: (contact: Contact | undefined) => void;
}

/** Dials the first contact with a number, so that a call takes one tap. */
function CallButton({ account, onCall }: Pick<CallRowProps, 'account' | 'onCall'>) {
  const { t } = useTranslation();
  const contact = useAccountContacts(account).contacts.find(({ phone }) => phone);
  return (
    <IconButton
      variant="tinted"
      tone={contact ? 'success' : 'neutral'}
      icon={contact ? 'phone-outline' : 'phone-log-outline'}
      accessibilityLabel={
        contact
          ? t('accounts.contacts.call', { name: contact.name })
          : t('calls.log.withAccount', { name: account.name })
      }
      onPress={() => onCall(contact)}
    />
  );
}

function CallRow({ account, reason, onCall, ...rowProps }: CallRowProps) {
  // Outside the user's markets a button would cost a request per row, so the row opens the account.
  const hasReplicatedContacts = useCurrentUser().marketIds.includes(account.marketId);
  return (
    <ListRow
      {...rowProps}
      {...useReasonAppearance(reason)}
      testID="call-row"
      title={account.name}
      actions={hasReplicatedContacts && <CallButton account={account} onCall={onCall} />}
    />
  );
}

export function CallListRows({
  entries,
  selectedAccountId,
  isCompact,
  onOpen,
  onCall,
}: CallListRowsProps) {
  const { t } = useTranslation();
  const findAccountAction = useFindAccountAction();
  const { startCall, openCallLog, callSheet } = useContactCall();

  function callAccount(accountId: string, contact: Contact | undefined) {
    onCall?.(accountId);
    if (contact) startCall(contact);
    else openCallLog(accountId);
  }

  return (
    <>
      {entries.length > 0 ? (
        <RowGroup>
          {entries.map(entry => (
            <CallRow
              key={entry.account.id}
              {...entry}
              onCall={contact => callAccount(entry.account.id, contact)}
              isSelected={entry.account.id === selectedAccountId}
              onPress={() => onOpen(entry.account.id)}
            />
          ))}
        </RowGroup>
      ) : (
        <EmptyState
          isCompact={isCompact}
          icon="phone-check-outline"
          tone="success"
          title={t('calls.list.emptyTitle')}
          message={t('calls.list.emptyMessage')}
          action={isCompact ? undefined : findAccountAction}
        />
      )}
      {callSheet}
    </>
  );
}
