import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../components';
import type { FollowUp } from '../../features/calls/types';
import { useRecordsById } from '../../hooks';
import { CompleteFollowUpButton } from './CompleteFollowUpButton';
import { useFollowUpAppearance } from './useFollowUpAppearance';

interface FollowUpRowsProps {
  followUps: FollowUp[];
  selectedAccountId?: string;
  onOpen: (accountId: string) => void;
}

/** The follow-ups of several accounts. A row opens its account. */
export function FollowUpRows({ followUps, selectedAccountId, onOpen }: FollowUpRowsProps) {
  const { t } = useTranslation();
  const accountsById = useRecordsById('accounts');
  const getAppearance = useFollowUpAppearance();
  return (
    <RowGroup>
      {followUps.map(followUp => {
        const name = accountsById[followUp.accountId]?.name ?? t('calls.followUps.label');
        return (
          <ListRow
            key={followUp.id}
            {...getAppearance(followUp)}
            title={name}
            isSelected={followUp.accountId === selectedAccountId}
            onPress={() => onOpen(followUp.accountId)}
            actions={<CompleteFollowUpButton followUpId={followUp.id} name={name} />}
          />
        );
      })}
    </RowGroup>
  );
}
