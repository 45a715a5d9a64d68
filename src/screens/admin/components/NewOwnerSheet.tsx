import { useTranslation } from 'react-i18next';

import { FormSelectField, Notice } from '../../../components';
import type { Account } from '../../../features/accounts/types';
import { accountTransferSchema } from '../../../features/admin/adminSchemas';
import { hasAccess } from '../../../navigation';
import type { AccountTransfer } from '../../../services/generatedApi';
import type { PendingRequest } from '../useAdminAction';
import { useAdminForm } from '../useAdminForm';
import { useSortedRecords } from '../useSortedRecords';
import { FormSheet } from './FormSheet';

interface NewOwnerSheetProps {
  title: string;
  /** The accounts that change owner. They have the same owner, or none. */
  accounts: readonly Account[];
  save(accountTransfer: AccountTransfer): PendingRequest;
  onClose(): void;
}

export function NewOwnerSheet({ title, accounts, save, onClose }: NewOwnerSheetProps) {
  const { t } = useTranslation();
  const candidates = useSortedRecords('users').filter(
    ({ id, status }) => id !== accounts[0]?.ownerUserId && status !== 'suspended',
  );
  const { control, status, watch } = useAdminForm({
    schema: accountTransferSchema,
    defaultValues: { toUserId: '' },
    save,
    successMessage: t('admin.owners.assigned'),
    onSaved: onClose,
  });

  const newOwner = candidates.find(({ id }) => id === watch('toUserId'));
  const gainsMarkets =
    newOwner &&
    !hasAccess(newOwner, 'managers') &&
    accounts.some(account => !newOwner.marketIds.includes(account.marketId));

  return (
    <FormSheet
      title={title}
      subtitle={t('admin.accountCount', { count: accounts.filter(row => !row.archived).length })}
      submitLabel={t('admin.owners.assign')}
      status={status}
      onClose={onClose}
    >
      <FormSelectField
        control={control}
        name="toUserId"
        label={t('admin.owners.newOwner')}
        options={candidates.map(({ id, name, role }) => ({
          value: id,
          label: name,
          description: t(`common.roles.${role}`),
        }))}
      />
      {gainsMarkets && <Notice message={t('admin.owners.gainsMarkets', { name: newOwner.name })} />}
    </FormSheet>
  );
}
