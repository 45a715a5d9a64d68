import { useTranslation } from 'react-i18next';

import { FormSelectField, Notice } from '../../../components';
import { accountTransferSchema } from '../../../features/admin/adminSchemas';
import { useRecords } from '../../../hooks';
import { hasAccess } from '../../../navigation';
import { useTransferAccountsMutation, type UserRead } from '../../../services/generatedApi';
import { FormSheet } from '../components/FormSheet';
import { useAdminForm } from '../useAdminForm';
import { useSortedRecords } from '../useSortedRecords';

export function AccountTransferSheet({ user, onClose }: { user: UserRead; onClose(): void }) {
  const { t } = useTranslation();
  const [transferAccounts] = useTransferAccountsMutation();
  const accounts = useRecords('accounts').filter(account => account.ownerUserId === user.id);
  const candidates = useSortedRecords('users').filter(
    ({ id, status }) => id !== user.id && status !== 'suspended',
  );
  const { control, status, watch } = useAdminForm({
    schema: accountTransferSchema,
    defaultValues: { toUserId: '' },
    save: accountTransfer => transferAccounts({ userId: user.id, accountTransfer }),
    successMessage: t('admin.users.reassigned'),
    onSaved: onClose,
  });
  const newOwner = candidates.find(({ id }) => id === watch('toUserId'));
  const gainsMarkets =
    newOwner &&
    !hasAccess(newOwner, 'managers') &&
    accounts.some(account => !newOwner.marketIds.includes(account.marketId));

  return (
    <FormSheet
      title={t('admin.users.reassignTitle', { name: user.name })}
      subtitle={t('admin.accountCount', { count: accounts.filter(row => !row.archived).length })}
      submitLabel={t('admin.users.reassign')}
      status={status}
      onClose={onClose}
    >
      <FormSelectField
        control={control}
        name="toUserId"
        label={t('admin.users.newOwner')}
        options={candidates.map(({ id, name, role }) => ({
          value: id,
          label: name,
          description: t(`common.roles.${role}`),
        }))}
      />
      {gainsMarkets && <Notice message={t('admin.users.gainsMarkets', { name: newOwner.name })} />}
    </FormSheet>
  );
}
